export const vacancies = {
  lastMember: "They are the only member of the team {{name}}. It will be left empty.",
  onlyManager:
    "They are the only manager of {{name}}. Without one, its approvals go to the admins.",
  emptyTeam: "Nobody will be left to take this team's tasks.",
  teamTask: "Team task",
  remainder: "And {{count}} more.",
  remainingTasks: "Open tasks in the old department",
  tickets_one: "They hold {{count}} open ticket.",
  tickets_other: "They hold {{count}} open tickets.",
  criticalTickets: "Critical: {{count}}.",
  reassignFirst: "Reassign them first, or they wait for a technician again.",
  releaseTitle: "Leave the tickets without a technician?",
  releaseMessage: "The other technicians are told.",
  releaseConfirm: "Remove the role",
};

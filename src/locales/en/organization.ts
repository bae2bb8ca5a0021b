export const organization = {
  title: "Departments and teams",
  newDepartment: "New department",
  addDepartment: "Add a department",
  editDepartment: "Edit department",
  departmentName: "Department name",
  departmentPlaceholder: "Intensive Care",
  noDepartments: "No departments yet",
  noDepartmentsMessage: "Tasks, shifts and faults each belong to a department.",
  noDepartment: "No department",
  managers: "Managers",
  managersHint: "Managers assign tasks, plan shifts and approve leave in this department.",
  noManager: "No manager",
  noManagerMessage: "Edit the department to choose its managers.",
  teams: "Teams",
  newTeam: "New team",
  editTeam: "Edit team",
  teamName: "Team name",
  teamPlaceholder: "Day team",
  noTeamsMessage: "Create a team to give one task to several people.",
  members: "Members",
  membersHint: "Any member can take a task that is given to the team.",
  staff: "Staff",
  noStaffMessage: "Nobody is in this department yet. Invite someone first.",
  invite: "Invite a person",
  sendInvite: "Send invite",
  inviteSent: "{{name}} is invited.",
  invited: "Invited",
  fullName: "Full name",
  emailHint: "They join by signing in with this address.",
  jobTitle: "Job title",
  jobTitlePlaceholder: "Nurse",
  roles: "Roles",
  roleDescriptions: {
    admin: "Sets up departments and staff, grants roles and sees every report.",
    manager:
      "Assigns tasks, plans shifts, approves leave and sees reports in the departments they manage.",
    staff: "Works on their tasks and shifts, reports faults, requests leave and chats.",
    technician: "Receives faults from every department and records work, materials and costs.",
  },
  leaveCounting: {
    label: "Leave is counted in",
    calendar_days: { label: "Calendar days", description: "Every day of the leave is charged." },
    working_days: {
      label: "Working days",
      description:
        "Weekly rest days and public holidays are not charged, as Labour Law 4857 requires of private employers.",
    },
  },
};

export const organizationErrors = {
  email_taken: "Someone already uses this address.",
  facility_creation_closed:
    "A facility has just been created on this server. Ask its admin for an invite.",
  name_taken: "This name is already in use.",
  staff_inactive: "This person's account is not active.",
  staff_not_in_department: "Every member must work in this department.",
};

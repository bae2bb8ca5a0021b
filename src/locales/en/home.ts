export const home = {
  profile: "My profile",
  greetings: {
    morning: "Good morning, {{name}}",
    afternoon: "Good afternoon, {{name}}",
    evening: "Good evening, {{name}}",
    night: "Hello, {{name}}",
  },
  counts: { open: "Open", overdue: "Overdue", done: "Done", faults: "Faults" },
  countDescriptions: {
    open: "Open tasks: {{count}}",
    overdue: "Overdue tasks: {{count}}",
    done: "Tasks done this month: {{count}}",
    faults: "Open faults: {{count}}",
  },
  lastUpdated: "Last updated {{time}}",
  shortcuts: { reportFault: "Report fault", leave: "Leave", staff: "Staff" },
  nextTasks: "Your next tasks",
  nextTickets: "Your maintenance jobs",
  seeAll: "See all",
  departments: "Departments",
  showAllDepartments: "Show all {{count}} departments",
  departmentCompletion: "{{department}}, task completion this month: {{rate}}",
  departmentCost: "{{department}}, maintenance cost this month: {{cost}}",
  setup: {
    title: "Set up {{facility}}",
    progress: "{{count}} of {{total}} steps done",
    hide: "Hide the set-up list",
    hideTitle: "Hide the set-up list?",
    hideMessage: "You can still add departments and invite people from Settings.",
    hideConfirm: "Hide",
    stepDone: "Done",
    steps: {
      hasDepartments: { title: "Add a department", hint: "Tasks and shifts belong to one." },
      hasInvitedStaff: { title: "Invite your staff", hint: "They join with their e-mail." },
      hasDepartmentManagers: { title: "Choose a manager", hint: "They run their department." },
      hasTasks: { title: "Create the first task", hint: "Give it to a person or a team." },
      hasShifts: { title: "Plan the first week", hint: "Add shifts and assign people." },
    },
  },
};

export const homeErrors = {};

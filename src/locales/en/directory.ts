export const directory = {
  title: "Departments and teams",
  newDepartment: "New department",
  addDepartment: "Add a department",
  editDepartment: "Edit department",
  departmentName: "Department name",
  departmentPlaceholder: "Intensive Care",
  noDepartments: "No departments yet",
  noDepartmentsMessage: "Tasks, shifts and faults each belong to a department.",
  noDepartment: "No department",
  deletedDepartment: "Deleted department",
  delete: {
    description: "Only if it was never used",
    title: "Delete {{name}}?",
    confirm: "Yes, delete it",
    department: { label: "Delete department", message: "A deleted department cannot be restored." },
    team: { label: "Delete team", message: "A deleted team cannot be restored." },
  },
  archive: {
    description: "Hides it and keeps its history",
    title: "Archive {{name}}?",
    confirm: "Yes, archive it",
    status: "Archived",
    restore: "Restore",
    blockedTitle: "Cannot be archived yet",
    department: {
      label: "Archive department",
      message:
        "It takes no new people or work, and its managers stop managing it. Its history stays in the reports, and you can restore it.",
      restored: "{{name}} is restored. Choose its managers again.",
    },
    team: {
      label: "Archive team",
      message:
        "It takes no new tasks, and its members leave it. Its history stays in the reports, and you can restore it.",
      restored: "{{name}} is restored. Choose its members again.",
    },
  },
  dependents: {
    staff: {
      count_one: "{{count}} active staff member",
      count_other: "{{count}} active staff members",
      hint: "Move to another department, or deactivate",
    },
    tasks: {
      count_one: "{{count}} open task",
      count_other: "{{count}} open tasks",
      hint: "Finish, cancel or move",
    },
    templates: {
      count_one: "{{count}} repeating task",
      count_other: "{{count}} repeating tasks",
      hint: "Pause or delete",
    },
    tickets: {
      count_one: "{{count}} open ticket",
      count_other: "{{count}} open tickets",
      hint: "Resolve or move",
    },
    assets: {
      count_one: "{{count}} device",
      count_other: "{{count}} devices",
      hint: "Move or retire them",
    },
    plans: {
      count_one: "{{count}} maintenance plan",
      count_other: "{{count}} maintenance plans",
      hint: "Pause or move",
    },
    shifts: {
      count_one: "{{count}} shift that has not ended",
      count_other: "{{count}} shifts that have not ended",
      hint: "Delete drafts, and wait for published shifts to end",
    },
  },
  managers: "Managers",
  managersHint: "Managers assign tasks, plan shifts and approve leave in this department.",
  noManager: "No manager",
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
  willManage: "This person will manage {{name}}.",
  showAllStaff: "Show everyone",
  fullName: "Full name",
  emailHint: "They join by signing in with this address.",
  jobTitle: "Job title",
  jobTitlePlaceholder: "e.g. Nurse",
  roles: "Roles",
  roleDescriptions: {
    admin: "Sets up departments and staff, grants roles and sees every report.",
    manager:
      "Assigns tasks, plans shifts, approves leave and sees reports in the departments they manage.",
    staff: "Works on their tasks and shifts, reports faults, requests leave and chats.",
    technician: "Receives faults from every department and records work, materials and costs.",
  },
  facility: {
    title: "Facility settings",
    saved: "The facility settings are saved.",
    timeZone: "Time zone",
    timeZoneHint:
      "Everyone sees times in this zone. Check it before you plan the first shift: it is fixed from then on.",
    timeZoneUnsupported: "This phone does not know that time zone. Choose a nearby city.",
    currency: "Currency",
    currencyHint: "A code such as TRY or EUR. Recorded amounts are not converted.",
    currencyInvalid: "Enter a three-letter code such as TRY or EUR.",
    rules: "Leave and shift rules",
    leaveCountingHint: "A change applies to new requests only.",
    minRestHours: "Rest between shifts (hours)",
    minRestHoursHint: "A shorter rest gives the manager a warning to confirm.",
    weeklyHoursHint: "Required hours are counted from it. A profile can set its own hours.",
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

export const directoryErrors = {
  archive_blocked: "People or open work still depend on it.",
  archived_reference:
    "The department or team is archived. Choose another, or have an admin restore it.",
  department_in_use:
    "This department has staff, managers, teams or past records, so it cannot be deleted. Archive it instead.",
  team_in_use: "Tasks were given to this team, so it cannot be deleted. Archive it instead.",
  time_zone_in_use:
    "This zone would move saved shifts, or put past tasks or tickets on other days. Choose the previous zone.",
  email_taken: "Someone already uses this address.",
  facility_creation_closed:
    "A facility has just been created on this server. Ask its admin for an invite.",
  name_taken: "This name is already in use.",
  staff_inactive: "This person's account is not active.",
  staff_not_in_department: "Every member must work in this department.",
};

export const notifications = {
  title: "Notifications",
  new: "New",
  unreadCount: "{{count}} unread",
  markAllRead: "Mark all read",
  emptyTitle: "No notifications yet",
  emptyMessage: "News about your tasks, shifts, fault reports and leave appears here.",
  categories: {
    tasks: "Tasks",
    shifts: "Shifts",
    maintenance: "Maintenance",
    chat: "Chat",
    leave: "Leave",
    approvals: "Approvals",
    announcements: "Announcements",
    account: "My account",
  },
  permission: {
    title: "Notifications are off",
    message: "Allow them on this phone to get alerts and shift reminders.",
    allow: "Allow notifications",
  },
  settings: {
    title: "Notification settings",
    descriptions: {
      tasks: "Assignments, comments and status",
      shifts: "Schedules, cover and reminders",
      maintenance: "Faults and planned work",
      chat: "New messages and groups",
      leave: "Decisions on your leave",
      approvals: "Requests waiting for you",
      announcements: "From managers and admins",
      account: "Roles, teams and evaluations",
    },
    inboxNote:
      "Switching a topic off stops its alerts. You still see its updates in Notifications, and messages in Chat.",
    mail: "E-mail",
    mailDescription: "For urgent, unread alerts",
    mailNote:
      "A critical fault, an urgent task, a cover request or a change to a shift in the next 48 hours is e-mailed if it stays unread for 2 minutes.",
    deliveryNote:
      "Alerts arrive while Koridor is open. Shift reminders also appear while it is closed.",
  },
};

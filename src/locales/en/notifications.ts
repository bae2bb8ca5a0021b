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
  unavailable: "This record was deleted, or you no longer have access to it.",
  anonymous: { title: "New notification", body: "Sign in to Koridor to see it." },
  unsentFault: {
    title: "Your fault report is not sent yet",
    body: "Open Koridor with a connection to send it. If it is urgent, phone the technicians.",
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
      "A critical fault, an urgent task or announcement, a cover request or a change to a shift in the next 48 hours is e-mailed if it stays unread for 2 minutes.",
    deliveryNote:
      "Alerts arrive at once while Koridor is open. While it is closed, your phone decides when to check, which can take hours. Shift reminders need no connection.",
  },
};

export const approvals = {
  title: "Approvals",
  waiting: "Waiting for your approval",
  emptyTitle: "Nothing is waiting",
  emptyMessage: "Shift weeks and requests that need your decision appear here.",
  offline: "Deciding needs a connection.",
  truncated: "More requests are waiting. They appear as you decide these.",
  filters: {
    all: "All",
    shift_week: "Shifts",
    leave_request: "Leave",
    cover_request: "Cover",
    privacy_request: "Privacy",
  },
  kinds: {
    shift_week: "Shift week",
    leave_request: "Leave request",
    cover_request: "Cover request",
    privacy_request: "Privacy request",
  },
  counts: {
    shift_week_one: "{{count}}\u00a0shift week",
    shift_week_other: "{{count}}\u00a0shift weeks",
    leave_request_one: "{{count}}\u00a0leave request",
    leave_request_other: "{{count}}\u00a0leave requests",
    cover_request_one: "{{count}}\u00a0cover request",
    cover_request_other: "{{count}}\u00a0cover requests",
    privacy_request_one: "{{count}}\u00a0privacy request",
    privacy_request_other: "{{count}}\u00a0privacy requests",
  },
  filled: "{{assignmentCount}} of {{totalHeadcount}} filled",
  offers_one: "{{count}} offer",
  offers_other: "{{count}} offers",
  privacyKinds: { data: "Asks for a copy of their data", deletion: "Asks to delete their account" },
  startsOn: "Start: {{day}}",
  dueOn: "Deadline: {{day}}",
};

export const approvalsErrors = {};

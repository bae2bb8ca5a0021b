import { isTicketLate } from "@/lib/maintenance/ticket-times";

import { buildTicket } from "../../support/tickets";

const getTime = (time: string) => `2027-01-04T${time}:00Z`;
const DEADLINES = { responseDueAt: getTime("08:30"), repairDueAt: getTime("12:00") };

test.each([
  ["at its response deadline", {}, "08:30", false],
  ["not started after its response deadline", {}, "08:31", true],
  ["started late, within its repair deadline", { respondedAt: getTime("09:00") }, "10:00", false],
  ["started, after its repair deadline", { respondedAt: getTime("08:10") }, "12:01", true],
  ["resolved", { status: "resolved", resolvedAt: getTime("13:00") } as const, "14:00", false],
])("a ticket %s", (_, overrides, time, isExpectedLate) => {
  const ticket = buildTicket({ ...DEADLINES, ...overrides });

  expect(isTicketLate(ticket, Date.parse(getTime(time)))).toBe(isExpectedLate);
});

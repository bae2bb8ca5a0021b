import { sortTickets } from "@/lib/maintenance/sort-tickets";
import {
  buildTicketParams,
  matchesTicketFilter,
  matchesTicketSearch,
  parseTicketFilter,
  type TicketFilter,
} from "@/lib/maintenance/ticket-filter";

import { buildTestDirectory } from "../../support/directory";
import { buildTicket } from "../../support/tickets";

const directory = buildTestDirectory("manager");
const FEBRUARY_COSTS: TicketFilter = {
  status: "all",
  costFrom: "2027-02-01",
  costTo: "2027-02-28",
};

test("open tickets sort by urgency, then oldest first", () => {
  const tickets = [
    buildTicket({ id: "newer", reportedAt: "2027-01-05T08:00:00Z" }),
    buildTicket({ id: "older" }),
    buildTicket({ id: "critical", urgency: "critical", reportedAt: "2027-01-06T08:00:00Z" }),
  ];

  expect(sortTickets(tickets, { status: "open" }).map(({ id }) => id)).toEqual([
    "critical",
    "older",
    "newer",
  ]);
});

test("an unsent report precedes a critical ticket", () => {
  const tickets = [buildTicket({ urgency: "critical" }), { ...buildTicket(), number: null }];

  expect(sortTickets(tickets, { status: "open" }).map(({ number }) => number)).toEqual([
    null,
    1042,
  ]);
});

test.each([
  ["2027-01-31T20:59:00Z", false],
  ["2027-01-31T21:00:00Z", true],
  ["2027-02-28T20:59:00Z", true],
  ["2027-02-28T21:00:00Z", false],
])("a ticket resolved at %s counts in Istanbul's February: %p", (resolvedAt, isExpected) => {
  const ticket = buildTicket({ status: "resolved", resolvedAt, totalCost: "10.00" });

  expect(matchesTicketFilter(ticket, FEBRUARY_COSTS, directory)).toBe(isExpected);
});

test.each([
  ["nurse", true],
  ["technician", true],
  ["colleague", false],
])("the mine filter of the %s includes the ticket: %p", (staffId, isExpected) => {
  const ticket = buildTicket({ reporterId: "nurse", technicianId: "technician" });

  expect(
    matchesTicketFilter(ticket, { status: "open", isMine: true }, buildTestDirectory(staffId)),
  ).toBe(isExpected);
});

test.each(["#1042", "1042", "infuzyon"])("the search %p finds the ticket", (search) => {
  expect(matchesTicketSearch(buildTicket({ asset: "İnfüzyon pompası" }), search)).toBe(true);
});

test("an unreadable cost period in a link is dropped", () => {
  expect(parseTicketFilter({ ...FEBRUARY_COSTS, costTo: "2027-02-31" }, directory)).toEqual({
    status: "all",
    isMine: false,
    isLate: false,
  });
});

test.each(["nurse", "manager", "technician"])(
  "the %s's open tickets need no request",
  (staffId) => {
    expect(buildTicketParams({ status: "open" }, "", buildTestDirectory(staffId))).toBeNull();
  },
);

test("the server searches the closed tickets of all departments", () => {
  expect(buildTicketParams({ status: "closed" }, "pump", directory)).toHaveProperty(
    "search",
    "pump",
  );
});

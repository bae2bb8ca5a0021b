import { type TicketRead, TicketStatus } from "@/api/generated/api.schemas";
import { getNextSteps, getTicketPermissions } from "@/lib/maintenance/ticket-rules";

import { buildTestDirectory } from "../../support/directory";
import { buildTicket } from "../../support/tickets";

function listSteps(staffId: string, overrides: Partial<TicketRead>) {
  const ticket = buildTicket(overrides);
  const permissions = getTicketPermissions(ticket, buildTestDirectory(staffId));
  return Object.values(getNextSteps(ticket.status, permissions) ?? {});
}

test("only a resolved ticket can be closed", () => {
  const statuses = Object.values(TicketStatus).filter((status) =>
    listSteps("admin", { status }).includes("close"),
  );

  expect(statuses).toEqual(["resolved"]);
});

test.each([
  ["technician", ["claim"]],
  ["manager", ["assign", "resolve"]],
  ["nurse", []],
])("a new report offers the %s the steps %p", (staffId, expectedSteps) => {
  expect(listSteps(staffId, { status: "reported" })).toEqual(expectedSteps);
});

test("a technician has no steps on a colleague's ticket", () => {
  expect(listSteps("technician", { status: "in_progress", technicianId: "other" })).toEqual([]);
});

test("a closed ticket permits nothing, even to an admin", () => {
  expect(
    getTicketPermissions(buildTicket({ status: "closed" }), buildTestDirectory("admin")),
  ).toEqual({
    canEdit: false,
    canAssign: false,
    canClaim: false,
    canAddPhotos: false,
  });
});

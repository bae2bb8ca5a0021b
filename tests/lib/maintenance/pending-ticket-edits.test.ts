import type { TicketRead } from "@/api/generated/api.schemas";
import { applyPendingTicketItems, type TicketItem } from "@/lib/maintenance/pending-ticket-edits";

import { buildTicket, buildTicketItem, PRESSURE_SENSOR } from "../../support/tickets";

const ADD_SENSOR_ITEM = buildTicketItem("ticket.add_material", {
  ...PRESSURE_SENSOR,
  materialId: "sensor",
});

function applyItems(overrides: Partial<TicketRead>, ...items: TicketItem[]) {
  return applyPendingTicketItems([buildTicket(overrides)], items, "technician")[0]!;
}

test("pending costs are in the total", () => {
  const labourItem = buildTicketItem("ticket.set_labour_cost", { labourCost: "500" });

  expect(applyItems({}, labourItem, ADD_SENSOR_ITEM).totalCost).toBe("651.00");
});

test("a pending material that a live update has confirmed is counted once", () => {
  expect(applyItems({ materials: [PRESSURE_SENSOR] }, ADD_SENSOR_ITEM).totalCost).toBe("151.00");
});

test("a material can be edited before it is sent", () => {
  const editItem = buildTicketItem("ticket.update_material", {
    materialId: "sensor",
    quantity: "3",
  });

  expect(applyItems({}, ADD_SENSOR_ITEM, editItem).totalCost).toBe("226.50");
});

test("a closed ticket ignores a pending cost", () => {
  expect(applyItems({ status: "closed" }, ADD_SENSOR_ITEM).totalCost).toBe("0.00");
});

test("a ticket that is reopened as reported loses its technician", () => {
  const reopenItem = buildTicketItem("ticket.set_status", { status: "reported" });

  expect(applyItems({ status: "resolved", technicianId: "other" }, reopenItem)).toMatchObject({
    status: "reported",
    technicianId: null,
  });
});

test("a pending claim assigns the ticket", () => {
  expect(applyItems({}, buildTicketItem("ticket.claim"))).toMatchObject({
    status: "assigned",
    technicianId: "technician",
  });
});

test("a pending claim does not displace another technician", () => {
  const ticket = applyItems(
    { status: "assigned", technicianId: "other" },
    buildTicketItem("ticket.claim"),
  );

  expect(ticket.technicianId).toBe("other");
});

test("removing the technician returns the ticket to reported", () => {
  const item = buildTicketItem("ticket.assign", { technicianId: null });

  expect(applyItems({ status: "on_hold", technicianId: "other" }, item).status).toBe("reported");
});

test("reopening clears the resolution", () => {
  const item = buildTicketItem("ticket.set_status", { status: "reported" });

  expect(applyItems({ status: "resolved", resolution: "Fixed" }, item).resolution).toBeNull();
});

test("a pending photo is not shown as a sixth", () => {
  const photos = ["1", "2", "3", "4", "5"].map((fileId) => ({
    fileId,
    addedBy: "nurse",
    takenAt: "2027-01-04T08:00:00Z",
  }));

  expect(
    applyItems({ photos }, buildTicketItem("ticket.add_photo", { fileId: "6" })).photos,
  ).toHaveLength(5);
});

import { appendPendingTicketEvents } from "@/lib/maintenance/pending-ticket-events";
import { classifyEvent } from "@/lib/maintenance/ticket-history";

import { buildTicketItem, PRESSURE_SENSOR } from "../../support/tickets";

test("a start after a resolution is a reopening", () => {
  const items = (["in_progress", "resolved", "in_progress"] as const).map((status) =>
    buildTicketItem("ticket.set_status", { status }),
  );
  const history = appendPendingTicketEvents([], items, "technician");

  expect(history.map((event) => classifyEvent(event, history))).toEqual([
    "in_progress",
    "resolved",
    "reopen",
  ]);
});

test("a pending removal names its material", () => {
  const items = [
    buildTicketItem("ticket.add_material", { ...PRESSURE_SENSOR, materialId: "sensor" }),
    buildTicketItem("ticket.remove_material", { materialId: "sensor" }),
  ];

  const history = appendPendingTicketEvents([], items, "technician");

  expect(history.at(-1)?.payload.material?.name).toBe("Pressure sensor");
});

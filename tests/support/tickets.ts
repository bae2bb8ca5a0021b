import type { TicketMaterialRead, TicketRead } from "@/api/generated/api.schemas";
import type { TicketItem } from "@/lib/maintenance/pending-ticket-edits";

export const PRESSURE_SENSOR: TicketMaterialRead = {
  id: "sensor",
  name: "Pressure sensor",
  quantity: "2",
  unit: "pcs",
  unitCost: "75.50",
};

export function buildTicket(overrides: Partial<TicketRead> = {}): TicketRead {
  return {
    id: "ticket",
    number: 1042,
    asset: "Infusion pump 12",
    category: "medical_device",
    description: "",
    urgency: "normal",
    status: "reported",
    departmentId: "department",
    reporterId: "nurse",
    reportedAt: "2027-01-04T08:00:00Z",
    technicianId: null,
    planId: null,
    dueDate: null,
    resolution: null,
    assetId: null,
    isCalibration: false,
    respondedAt: null,
    resolvedAt: null,
    responseDueAt: null,
    repairDueAt: null,
    escalatedAt: null,
    labourCost: "0.00",
    totalCost: "0.00",
    materials: [],
    photos: [],
    updatedAt: "2027-01-04T08:00:00Z",
    version: 1,
    ...overrides,
  };
}

/** An edit of the ticket of `buildTicket`. */
export function buildTicketItem<Kind extends TicketItem["kind"]>(
  kind: Kind,
  payload?: Extract<TicketItem, { kind: Kind; payload: unknown }>["payload"],
) {
  return {
    id: kind,
    kind,
    recordId: "ticket",
    payload,
    updatedAt: "2027-01-05T08:00:00Z",
  } as TicketItem;
}

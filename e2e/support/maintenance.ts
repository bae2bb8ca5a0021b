import { randomUUID } from "node:crypto";

import type {
  MaintenancePlanCreate,
  MaintenancePlanRead,
  TicketCreate,
  TicketMaterialCreate,
  TicketRead,
  TicketStatus,
} from "@/api/generated/api.schemas";

import { createTestPhoto, pickFiles } from "./files";
import type { Hospital } from "./hospital";
import type { Phone } from "./phone";

/** Reports a fault as the nurse, and returns the ticket's id. */
export async function createTicket(hospital: Hospital, overrides: Partial<TicketCreate> = {}) {
  const recordId = randomUUID();
  const payload: TicketCreate = {
    asset: "Infusion pump 12",
    category: "medical_device",
    description: "",
    urgency: "normal",
    departmentId: hospital.departmentId,
    photoFileIds: [],
    ...overrides,
  };
  await hospital.nurse.sendItem({ kind: "ticket.create", recordId, payload });
  return recordId;
}

/** Creates a ticket that the technician has claimed and started, and returns its id. */
export async function createStartedTicket(hospital: Hospital, overrides?: Partial<TicketCreate>) {
  const recordId = await createTicket(hospital, overrides);
  await hospital.technician.sendItem({ kind: "ticket.claim", recordId });
  await setTicketStatus(hospital, recordId, "in_progress");
  return recordId;
}

export function setTicketStatus(
  { technician }: Hospital,
  recordId: string,
  status: TicketStatus,
  note?: string,
) {
  return technician.sendItem({ kind: "ticket.set_status", recordId, payload: { status, note } });
}

export function setLabourCost({ admin }: Hospital, recordId: string, labourCost: string) {
  return admin.sendItem({ kind: "ticket.set_labour_cost", recordId, payload: { labourCost } });
}

export function addMaterial(
  { admin }: Hospital,
  recordId: string,
  overrides: Partial<TicketMaterialCreate> = {},
) {
  const payload: TicketMaterialCreate = {
    materialId: randomUUID(),
    name: "Pressure sensor",
    quantity: "2",
    unit: "pcs",
    unitCost: "75.50",
    ...overrides,
  };
  return admin.sendItem({ kind: "ticket.add_material", recordId, payload });
}

export function fetchTicket({ admin }: Hospital, ticketId: string) {
  return admin.callApi<TicketRead>("GET", `/tickets/${ticketId}`);
}

export function createPlan(hospital: Hospital, overrides: Partial<MaintenancePlanCreate> = {}) {
  const body: MaintenancePlanCreate = {
    asset: "Backup generator",
    category: "electrical",
    description: "",
    departmentId: hospital.departmentId,
    intervalDays: 7,
    nextDue: "2040-03-05",
    ...overrides,
  };
  return hospital.technician.callApi<MaintenancePlanRead>("POST", "/maintenance-plans", body);
}

/** Adds photos from the library to the open report or ticket. */
export async function addPhotos(phone: Phone, photoCount: number, buttonLabel = "Add a photo") {
  await phone.pressButton(buttonLabel);
  await pickFiles(phone.page, "library", Array(photoCount).fill(createTestPhoto()));
  await phone.waitForSheetsToClose();
}

export async function submitMaterial(phone: Phone, quantity: string, unitCost: string) {
  await phone.pressButton("Add material");
  await phone.fillField("Material", "Cable");
  await phone.fillField("Quantity", quantity);
  await phone.fillField("Unit cost (TRY)", unitCost);
  await phone.pressButton("Save");
}

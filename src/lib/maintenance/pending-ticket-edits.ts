/**
 * Shows unsent edits on top of what the server confirmed. A live update can confirm an item before
 * it leaves the outbox, so applying an item twice has the effect of applying it once.
 */
import type { OutboxItem, TicketCreateItem, TicketStatusItem } from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import { calculateTotalCost } from "@/lib/maintenance/ticket-cost";
import { pickTicketDetails } from "@/lib/maintenance/ticket-forms";
import { isTicketOpen, MAX_PHOTO_COUNT, type Ticket } from "@/lib/maintenance/ticket-rules";

export type TicketItem = Extract<OutboxItem, { kind: `ticket.${string}` }>;
type MaterialItem = Extract<TicketItem, { kind: `${string}_material` }>;
type PhotoItem = Extract<TicketItem, { kind: `${string}_photo` }>;

export function isTicketItem(item: OutboxItem): item is TicketItem {
  return item.kind.startsWith("ticket.");
}

function buildNewTicket(
  { recordId, payload, updatedAt }: TicketCreateItem,
  staffId: string,
): Ticket {
  const { photoFileIds, assetId = null } = payload;
  return {
    ...pickTicketDetails(payload),
    assetId,
    isCalibration: false,
    respondedAt: null,
    responseDueAt: null,
    repairDueAt: null,
    escalatedAt: null,
    id: recordId,
    number: null,
    status: "reported",
    reporterId: staffId,
    reportedAt: updatedAt,
    technicianId: null,
    planId: null,
    dueDate: null,
    resolution: null,
    resolvedAt: null,
    labourCost: "0.00",
    totalCost: "0.00",
    materials: [],
    photos: photoFileIds.map((fileId) => ({ fileId, addedBy: staffId, takenAt: updatedAt })),
    updatedAt,
    version: 0,
  };
}

function getAssignmentChanges(ticket: Ticket, technicianId: string | null): Partial<Ticket> {
  if (!isTicketOpen(ticket)) return {};
  if (technicianId === null) return { technicianId, status: "reported" };
  return { technicianId, status: ticket.status === "reported" ? "assigned" : ticket.status };
}

function getStatusChanges(
  ticket: Ticket,
  { payload, updatedAt }: TicketStatusItem,
): Partial<Ticket> {
  const { status, note = null } = payload;
  if (status === "closed") return { status };
  const isWork = status === "in_progress" || status === "resolved";
  const respondedAt = ticket.respondedAt ?? (isWork ? updatedAt : null);
  if (status === "resolved")
    return { status, respondedAt, resolution: note, resolvedAt: updatedAt };
  const changes = { status, respondedAt, resolution: null, resolvedAt: null };
  return status === "reported" ? { ...changes, technicianId: null } : changes;
}

function applyMaterialItem({ materials }: Ticket, item: MaterialItem): Ticket["materials"] {
  const id = item.payload.materialId;
  if (item.kind === "ticket.remove_material") return materials.filter((line) => line.id !== id);
  if (item.kind === "ticket.update_material") {
    return materials.map((line) => (line.id === id ? { ...line, ...item.payload } : line));
  }
  return materials.some((line) => line.id === id)
    ? materials
    : [...materials, { id, ...item.payload }];
}

function applyPhotoItem({ photos }: Ticket, item: PhotoItem, staffId: string): Ticket["photos"] {
  const { fileId } = item.payload;
  const otherPhotos = photos.filter((photo) => photo.fileId !== fileId);
  if (item.kind === "ticket.remove_photo" || otherPhotos.length >= MAX_PHOTO_COUNT) {
    return otherPhotos;
  }
  return [...otherPhotos, { fileId, addedBy: staffId, takenAt: item.updatedAt }];
}

function getChanges(ticket: Ticket, item: TicketItem, staffId: string): Partial<Ticket> {
  switch (item.kind) {
    case "ticket.create":
      return {};
    case "ticket.update":
    case "ticket.set_labour_cost":
      return item.payload;
    case "ticket.claim":
      return getAssignmentChanges(ticket, ticket.technicianId ?? staffId);
    case "ticket.assign":
      return getAssignmentChanges(ticket, item.payload.technicianId);
    case "ticket.set_status":
      return getStatusChanges(ticket, item);
    case "ticket.add_material":
    case "ticket.update_material":
    case "ticket.remove_material":
      return { materials: applyMaterialItem(ticket, item) };
    case "ticket.add_photo":
    case "ticket.remove_photo":
      return { photos: applyPhotoItem(ticket, item, staffId) };
  }
}

function applyItem(ticket: Ticket, item: TicketItem, staffId: string): Ticket {
  const isLink = item.kind === "ticket.update" && "assetId" in item.payload;
  if (ticket.status === "closed" && !isLink) return ticket;
  const edited = { ...ticket, ...getChanges(ticket, item, staffId), updatedAt: item.updatedAt };
  return { ...edited, totalCost: calculateTotalCost(edited.labourCost, edited.materials) };
}

/** A ticket without pending items keeps its object identity. */
export function applyPendingTicketItems(
  tickets: readonly Ticket[],
  items: readonly OutboxItem[],
  staffId: string,
): Ticket[] {
  const ticketsById = indexById(tickets);
  for (const item of items.filter(isTicketItem)) {
    const ticket =
      ticketsById.get(item.recordId) ??
      (item.kind === "ticket.create" ? buildNewTicket(item, staffId) : undefined);
    if (ticket)
      ticketsById.set(ticket.id, { ...applyItem(ticket, item, staffId), isPending: true });
  }
  return [...ticketsById.values()];
}

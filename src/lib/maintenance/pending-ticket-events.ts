import type {
  OutboxItem,
  TicketEventPayload,
  TicketEventRead,
  TicketMaterialRead,
} from "@/api/generated/api.schemas";
import { isTicketItem, type TicketItem } from "@/lib/maintenance/pending-ticket-edits";

export interface TicketEvent extends Pick<TicketEventRead, "id" | "actorId" | "kind" | "at"> {
  payload: Partial<Omit<TicketEventPayload, "material">> & {
    material?: Partial<TicketMaterialRead> | null;
  };
  isPending?: boolean;
}

const EVENT_KINDS: Record<TicketItem["kind"], TicketEvent["kind"]> = {
  "ticket.create": "create",
  "ticket.update": "edit",
  "ticket.claim": "assign",
  "ticket.assign": "assign",
  "ticket.set_status": "status",
  "ticket.set_labour_cost": "labour_cost",
  "ticket.add_material": "material_add",
  "ticket.update_material": "material_edit",
  "ticket.remove_material": "material_remove",
  "ticket.add_photo": "photo_add",
  "ticket.remove_photo": "photo_remove",
};

export function getEventKind(item: TicketItem): TicketEvent["kind"] {
  return EVENT_KINDS[item.kind];
}

function buildEventPayload(
  item: TicketItem,
  earlierEvents: readonly TicketEvent[],
  staffId: string,
): TicketEvent["payload"] {
  switch (item.kind) {
    case "ticket.claim":
      return { technicianId: staffId };
    case "ticket.assign":
    case "ticket.set_labour_cost":
      return item.payload;
    case "ticket.create":
      return item.payload.isAssetOutOfUse ? { isAssetInUse: false } : {};
    case "ticket.set_status": {
      const { status, note, isAssetInUse, calibration } = item.payload;
      return { status, text: note, isAssetInUse, calibrationResult: calibration?.result };
    }
    case "ticket.add_material":
    case "ticket.update_material":
    case "ticket.remove_material": {
      // An edit or a removal may not carry the material's name, which its last event has.
      const { materialId: id, ...changes } = item.payload;
      const lastEvent = earlierEvents.filter(({ payload }) => payload.material?.id === id).at(-1);
      return { material: { ...lastEvent?.payload.material, ...changes, id } };
    }
    default:
      return {};
  }
}

/** An item that a live update has already confirmed is not repeated. */
export function appendPendingTicketEvents(
  confirmedEvents: readonly TicketEventRead[],
  items: readonly OutboxItem[],
  staffId: string,
): TicketEvent[] {
  const events: TicketEvent[] = [...confirmedEvents];
  for (const item of items.filter(isTicketItem)) {
    if (confirmedEvents.some((event) => event.outboxItemId === item.id)) continue;
    events.push({
      id: item.id,
      kind: getEventKind(item),
      payload: buildEventPayload(item, events, staffId),
      actorId: staffId,
      at: item.updatedAt,
      isPending: true,
    });
  }
  return events;
}

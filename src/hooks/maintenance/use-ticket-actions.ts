import { randomUUID } from "expo-crypto";

import type {
  TicketCreate,
  TicketStatus,
  TicketStatusUpdate,
  TicketUpdate,
} from "@/api/generated/api.schemas";
import { useOutboxItem, useQueueEdit, useSubmitEdit } from "@/hooks/outbox/use-outbox";
import type { MaterialFormValues } from "@/lib/maintenance/ticket-forms";
import type { Ticket } from "@/lib/maintenance/ticket-rules";

/** For buttons. Each resolves with whether the edit was stored. */
interface TicketActions {
  claimTicket: () => Promise<boolean>;
  setTechnician: (technicianId: string | null) => Promise<boolean>;
  setStatus: (status: TicketStatus, note?: string) => Promise<boolean>;
  linkAsset: (assetId: string | null) => Promise<boolean>;
  removeMaterial: (materialId: string) => Promise<boolean>;
  addPhoto: (fileId: string) => Promise<boolean>;
  removePhoto: (fileId: string) => Promise<boolean>;
}

export function useTicketActions({
  id: recordId,
  updatedAt,
  status: seenStatus,
}: Ticket): TicketActions {
  const queueEdit = useQueueEdit();
  const options = { seenUpdatedAt: updatedAt };
  return {
    claimTicket: () => queueEdit({ kind: "ticket.claim", recordId }, options),
    setTechnician: (technicianId) =>
      queueEdit({ kind: "ticket.assign", recordId, payload: { technicianId } }, options),
    setStatus: (status, note) =>
      queueEdit(
        { kind: "ticket.set_status", recordId, payload: { status, note, seenStatus } },
        options,
      ),
    linkAsset: (assetId) =>
      queueEdit({ kind: "ticket.update", recordId, payload: { assetId } }, options),
    removeMaterial: (materialId) =>
      queueEdit({ kind: "ticket.remove_material", recordId, payload: { materialId } }, options),
    addPhoto: (fileId) =>
      queueEdit(
        { kind: "ticket.add_photo", recordId, payload: { fileId } },
        { ...options, fileIds: [fileId] },
      ),
    removePhoto: (fileId) =>
      queueEdit({ kind: "ticket.remove_photo", recordId, payload: { fileId } }, options),
  };
}

/** For forms. Each rejects if the server promptly rejects the edit. Empty changes send nothing. */
interface TicketFormActions {
  updateTicket: (changes: TicketUpdate, seenVersion: number) => Promise<void>;
  resolveTicket: (resolution: Omit<TicketStatusUpdate, "status">) => Promise<void>;
  setLabourCost: (labourCost: string) => Promise<void>;
  addMaterial: (material: MaterialFormValues) => Promise<void>;
  updateMaterial: (materialId: string, changes: Partial<MaterialFormValues>) => Promise<void>;
}

export function useTicketFormActions({ id: recordId, updatedAt }: Ticket): TicketFormActions {
  const submitEdit = useSubmitEdit();
  const options = { seenUpdatedAt: updatedAt };
  return {
    async updateTicket(changes, seenVersion) {
      if (Object.keys(changes).length === 0) return;
      await submitEdit({ kind: "ticket.update", recordId, seenVersion, payload: changes }, options);
    },
    resolveTicket(resolution) {
      const fileId = resolution.calibration?.certificateFileId;
      return submitEdit(
        { kind: "ticket.set_status", recordId, payload: { ...resolution, status: "resolved" } },
        { ...options, fileIds: fileId ? [fileId] : [] },
      );
    },
    setLabourCost: (labourCost) =>
      submitEdit({ kind: "ticket.set_labour_cost", recordId, payload: { labourCost } }, options),
    addMaterial(material) {
      const payload = { ...material, materialId: randomUUID() };
      return submitEdit({ kind: "ticket.add_material", recordId, payload }, options);
    },
    async updateMaterial(materialId, changes) {
      if (Object.keys(changes).length === 0) return;
      const payload = { ...changes, materialId };
      await submitEdit({ kind: "ticket.update_material", recordId, payload }, options);
    },
  };
}

/**
 * The returned function resolves with the id of the new ticket. With `entrySequence` it replaces
 * that rejected report in the outbox.
 */
export function useReportFault(entrySequence?: number): (payload: TicketCreate) => Promise<string> {
  const submitEdit = useSubmitEdit();
  const rejectedItem = useOutboxItem(entrySequence, "ticket.create");
  return async (payload) => {
    const recordId = rejectedItem?.recordId ?? randomUUID();
    await submitEdit(
      { kind: "ticket.create", recordId, payload },
      { fileIds: payload.photoFileIds, replacedSequence: entrySequence },
    );
    return recordId;
  };
}

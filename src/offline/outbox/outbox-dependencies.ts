import type { OutboxItem } from "@/api/generated/api.schemas";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";

// Starting or taking work is what allows the later steps of that work.
const ENABLING_KIND_PATTERN = /\.(claim|assign|set_status)$/;
const WORK_STEP_KIND_PATTERN = /\.(set_status|set_progress)$/;

/** The ids that `item` introduces. The record of a shift item is its week, which always exists. */
function listCreatedIds(item: OutboxItem): string[] {
  switch (item.kind) {
    case "shift.create":
      return item.payload.shifts.map(({ id }) => id);
    case "ticket.add_material":
      return [item.payload.materialId];
    case "task.add_photo":
    case "ticket.add_photo":
      return [item.payload.fileId];
    default:
      return /\.(create|request)$/.test(item.kind) ? [item.recordId] : [];
  }
}

function dependsOn(laterItem: OutboxItem, item: OutboxItem): boolean {
  const laterItemText = JSON.stringify(laterItem);
  return (
    listCreatedIds(item).some((id) => laterItemText.includes(`"${id}"`)) ||
    (ENABLING_KIND_PATTERN.test(item.kind) && WORK_STEP_KIND_PATTERN.test(laterItem.kind))
  );
}

/** Lists the later entries of the same record that cannot succeed without `entry`. */
export function listDependentEntries(entries: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  return entries.filter(
    ({ sequence, item }) =>
      sequence > entry.sequence &&
      item.recordId === entry.item.recordId &&
      dependsOn(item, entry.item),
  );
}

import type { TaskEvent } from "@/lib/tasks/pending-task-edits";

export interface TaskPhoto {
  fileId: string;
  addedBy: string;
}

/** A task's photos are those that its history adds and does not remove. */
export function listTaskPhotos(events: readonly TaskEvent[]): TaskPhoto[] {
  const removedIds = events
    .filter(({ kind }) => kind === "photo_remove")
    .map(({ payload }) => payload.fileId);
  return events.flatMap(({ kind, actorId, payload: { fileId } }) =>
    kind === "photo_add" && fileId && !removedIds.includes(fileId)
      ? [{ fileId, addedBy: actorId }]
      : [],
  );
}

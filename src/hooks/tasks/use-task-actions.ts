import type { TaskCreate, TaskRead, TaskStatus } from "@/api/generated/api.schemas";
import { useQueueEdit, useSubmitEdit } from "@/hooks/outbox/use-outbox";
import { pickChangedFields } from "@/lib/collections";
import type { AnswerValue } from "@/lib/tasks/checklist";

/** Each resolves with whether the edit was stored. */
interface TaskActions {
  setStatus: (status: TaskStatus, note?: string) => Promise<boolean>;
  setProgress: (progress: number) => Promise<boolean>;
  setAssignee: (assigneeId: string | null) => Promise<boolean>;
  claimTask: () => Promise<boolean>;
  addComment: (text: string) => Promise<boolean>;
  answerItem: (itemId: string, value: AnswerValue) => Promise<boolean>;
  addPhoto: (fileId: string) => Promise<boolean>;
  removePhoto: (fileId: string) => Promise<boolean>;
}

export function useTaskActions({
  id: recordId,
  updatedAt,
  version: seenVersion,
}: TaskRead): TaskActions {
  const queueEdit = useQueueEdit();
  const options = { seenUpdatedAt: updatedAt };
  return {
    setStatus: (status, note) =>
      queueEdit(
        { kind: "task.set_status", recordId, seenVersion, payload: { status, note } },
        options,
      ),
    setProgress: (progress) =>
      queueEdit({ kind: "task.set_progress", recordId, payload: { progress } }, options),
    setAssignee: (assigneeId) =>
      queueEdit({ kind: "task.update", recordId, seenVersion, payload: { assigneeId } }, options),
    claimTask: () => queueEdit({ kind: "task.claim", recordId }, options),
    addComment: (text) => queueEdit({ kind: "task.comment", recordId, payload: { text } }, options),
    answerItem: (itemId, value) =>
      queueEdit({ kind: "task.answer", recordId, payload: { itemId, value } }, options),
    addPhoto: (fileId) =>
      queueEdit(
        { kind: "task.add_photo", recordId, payload: { fileId } },
        { ...options, fileIds: [fileId] },
      ),
    removePhoto: (fileId) =>
      queueEdit({ kind: "task.remove_photo", recordId, payload: { fileId } }, options),
  };
}

/** Sends only what differs from `initial`, so that others' edits to the other fields survive. */
export function useUpdateTask(
  task: TaskRead,
): (edited: TaskCreate, initial: TaskCreate, seenVersion: number) => Promise<void> {
  const submitEdit = useSubmitEdit();
  return async (edited, initial, seenVersion) => {
    const payload = pickChangedFields(initial, edited);
    if (Object.keys(payload).length === 0) return;
    await submitEdit(
      { kind: "task.update", recordId: task.id, seenVersion, payload },
      { seenUpdatedAt: task.updatedAt },
    );
  };
}

import type { OutboxItem } from "@/api/generated/api.schemas";
import { applyPendingTaskItems } from "@/lib/tasks/pending-task-edits";

import { buildTask } from "../../support/tasks";

const DONE_ITEM: OutboxItem = {
  id: "item",
  kind: "task.set_status",
  recordId: "task",
  payload: { status: "done" },
  updatedAt: "2027-01-05T10:00:00Z",
};

test("a pending completion shows full progress", () => {
  const tasks = applyPendingTaskItems([buildTask()], [DONE_ITEM], "nurse");

  expect(tasks).toMatchObject([{ status: "done", progress: 100, isPending: true }]);
});

test("a pending edit does not change a task that the server has closed", () => {
  const tasks = applyPendingTaskItems([buildTask({ status: "cancelled" })], [DONE_ITEM], "nurse");

  expect(tasks).toMatchObject([{ status: "cancelled" }]);
});

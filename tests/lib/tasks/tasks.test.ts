import type { OutboxItem } from "@/api/generated/api.schemas";
import { applyPendingTaskItems } from "@/lib/tasks/pending-task-edits";
import { sortTasks } from "@/lib/tasks/sort-tasks";
import { buildServerParams } from "@/lib/tasks/task-filter";
import { getTaskPermissions } from "@/lib/tasks/task-rules";

import { buildTestDirectory } from "../../support/directory";
import { buildTask } from "../../support/tasks";

const DONE_ITEM: OutboxItem = {
  id: "item",
  kind: "task.set_status",
  recordId: "task",
  payload: { status: "done" },
  updatedAt: "2027-01-05T10:00:00Z",
};

test("tasks sort by priority, then due date with undated last", () => {
  const tasks = [
    buildTask({ id: "low", priority: "low", dueAt: "2027-01-01T00:00:00Z" }),
    buildTask({ id: "undated", priority: "urgent" }),
    buildTask({ id: "later", priority: "urgent", dueAt: "2027-01-03T00:00:00Z" }),
    buildTask({ id: "sooner", priority: "urgent", dueAt: "2027-01-02T00:00:00Z" }),
  ];

  expect(sortTasks(tasks).map(({ id }) => id)).toEqual(["sooner", "later", "undated", "low"]);
});

test("a pending completion shows full progress", () => {
  const tasks = applyPendingTaskItems([buildTask()], [DONE_ITEM], "nurse");

  expect(tasks).toMatchObject([{ status: "done", progress: 100, isPending: true }]);
});

test("a pending edit does not change a task that the server has closed", () => {
  const tasks = applyPendingTaskItems([buildTask({ status: "cancelled" })], [DONE_ITEM], "nurse");

  expect(tasks).toMatchObject([{ status: "cancelled" }]);
});

test.each([
  ["manager", "nurse", { canManage: true, canWork: true, canClaim: false }],
  ["nurse", "nurse", { canManage: false, canWork: true, canClaim: false }],
  ["nurse", null, { canManage: false, canWork: false, canClaim: true }],
  ["colleague", null, { canManage: false, canWork: false, canClaim: false }],
])("permissions of the %s on a team task assigned to %s", (staffId, assigneeId, expected) => {
  expect(
    getTaskPermissions(buildTask({ teamId: "team", assigneeId }), buildTestDirectory(staffId)),
  ).toEqual(expected);
});

test.each([
  ["manager", "active", null],
  ["manager", "done", { status: "done" }],
  ["admin", "active", { status: "active" }],
] as const)("server request for the %s's %s department tasks", (staffId, status, expected) => {
  expect(
    buildServerParams({ scope: "department", status }, "", buildTestDirectory(staffId)),
  ).toEqual(expected);
});

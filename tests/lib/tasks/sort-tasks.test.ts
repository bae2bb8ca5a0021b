import { sortTasks } from "@/lib/tasks/sort-tasks";

import { buildTask } from "../../support/tasks";

test("tasks sort by priority, then due date with undated last", () => {
  const tasks = [
    buildTask({ id: "low", priority: "low", dueAt: "2027-01-01T00:00:00Z" }),
    buildTask({ id: "undated", priority: "urgent" }),
    buildTask({ id: "later", priority: "urgent", dueAt: "2027-01-03T00:00:00Z" }),
    buildTask({ id: "sooner", priority: "urgent", dueAt: "2027-01-02T00:00:00Z" }),
  ];

  expect(sortTasks(tasks).map(({ id }) => id)).toEqual(["sooner", "later", "undated", "low"]);
});

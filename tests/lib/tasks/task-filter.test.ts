import { buildTaskParams } from "@/lib/tasks/task-filter";

import { buildTestDirectory } from "../../support/directory";

test.each([
  ["manager", "active", null],
  ["manager", "done", { status: "done" }],
  ["admin", "active", { status: "active" }],
] as const)("server request for the %s's %s department tasks", (staffId, status, expected) => {
  expect(buildTaskParams({ scope: "department", status }, "", buildTestDirectory(staffId))).toEqual(
    expected,
  );
});

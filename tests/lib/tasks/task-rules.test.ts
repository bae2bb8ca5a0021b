import { getTaskPermissions } from "@/lib/tasks/task-rules";

import { buildTestDirectory } from "../../support/directory";
import { buildTask } from "../../support/tasks";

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

import { canDecideLeave } from "@/lib/leave/leave-permissions";
import { canReadPersonnelRecords } from "@/lib/staff/staff-rules";

import { buildTestDirectory } from "../../support/directory";

test.each([
  ["nurse", true],
  ["manager", true],
  ["admin", true],
  ["colleague", false],
  ["technician", false],
])("the %s reading the nurse's personnel records gives %s", (viewerId, expected) => {
  expect(canReadPersonnelRecords(buildTestDirectory(viewerId), "nurse")).toBe(expected);
});

test("a manager does not decide their own leave", () => {
  expect(canDecideLeave(buildTestDirectory("manager"), "manager")).toBe(false);
});

test("the only admin decides their own leave", () => {
  expect(canDecideLeave(buildTestDirectory("admin"), "admin")).toBe(true);
});

test("one of two admins does not decide their own leave", () => {
  const directory = buildTestDirectory("admin");
  const activeStaff = [...directory.activeStaff, { ...directory.currentStaff, id: "second-admin" }];

  expect(canDecideLeave({ ...directory, activeStaff }, "admin")).toBe(false);
});

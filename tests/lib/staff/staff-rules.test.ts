import { getProfilePermissions, isLastAdmin } from "@/lib/staff/staff-rules";

import { buildStaff } from "../../support/directory";
import { buildStaffDirectory } from "../../support/staff";

const admin = buildStaff("admin", { roles: ["admin"] });
const manager = buildStaff("manager", { roles: ["manager"] });
const nurse = buildStaff("nurse");
const colleague = buildStaff("colleague");
const dialysisNurse = buildStaff("dialysis nurse", { departmentId: "dialysis" });

test.each([
  { viewer: nurse, staff: nurse, expected: true },
  { viewer: manager, staff: nurse, expected: true },
  { viewer: admin, staff: dialysisNurse, expected: true },
  { viewer: colleague, staff: nurse, expected: false },
  { viewer: manager, staff: dialysisNurse, expected: false },
])(
  "$viewer.id can view the private data of $staff.id: $expected",
  ({ viewer, staff, expected }) => {
    const permissions = getProfilePermissions(staff, buildStaffDirectory(viewer, staff));

    expect(permissions.canViewPrivateData).toBe(expected);
  },
);

test("an anonymised profile cannot be administered", () => {
  const staff = buildStaff("anonymized", { isActive: false, isAnonymized: true });

  expect(getProfilePermissions(staff, buildStaffDirectory(admin)).canAdminister).toBe(false);
});

test.each([
  { isActive: true, expected: false },
  { isActive: false, expected: true },
])(
  "isLastAdmin is $expected beside an admin whose isActive is $isActive",
  ({ isActive, expected }) => {
    const otherAdmin = buildStaff("other", { roles: ["admin"], isActive });

    expect(isLastAdmin("admin", buildStaffDirectory(admin, otherAdmin))).toBe(expected);
  },
);

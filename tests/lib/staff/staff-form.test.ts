import type { StaffProfile } from "@/api/generated/api.schemas";
import {
  getStaffChanges,
  getStaffFormValues,
  phoneFormSchema,
  staffFormSchema,
} from "@/lib/staff/staff-form";

import { buildStaff } from "../../support/directory";

const profile: StaffProfile = {
  staff: buildStaff("nurse"),
  contact: { email: "nurse@example.org", phone: "+905005550100" },
  entitlement: {
    annualLeaveDays: 14,
    weeklyHours: 40,
    employmentType: null,
    staffNumber: "0412",
    startDate: null,
  },
};

test("the form shows a Turkish number in the national format", () => {
  expect(getStaffFormValues(profile).phone).toBe("0500 555 01 00");
});

test.each([
  [{}, {}],
  [{ annualLeaveDays: "20" }, { annualLeaveDays: 20 }],
  [{ annualLeaveDays: "" }, { annualLeaveDays: null }],
  [{ weeklyHours: " " }, { weeklyHours: null }],
  [{ staffNumber: "" }, { staffNumber: null }],
  [{ phone: "" }, { phone: null }],
  [{ email: "NURSE@example.org" }, {}],
])("editing %j sends %j", (edits, expectedChanges) => {
  const values = staffFormSchema.parse({ ...getStaffFormValues(profile), ...edits });

  expect(getStaffChanges(profile, values)).toEqual(expectedChanges);
});

test.each([
  ["0 (500) 555-01-00", true],
  ["5005550100", true],
  ["+49 30 5550100", true],
  ["555 01 00", false],
  ["extension 12", false],
])("the phone number %j is accepted: %s", (phone, expected) => {
  expect(phoneFormSchema.safeParse({ phone }).success).toBe(expected);
});

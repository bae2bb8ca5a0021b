import type { StaffImportPreview, StaffImportValues } from "@/api/generated/api.schemas";
import { describeImportRow, getVisibleOutcome } from "@/lib/staff-import/import-rows";
import { i18n } from "@/locales/i18n";

const t = i18n.getFixedT("en");
const values: StaffImportValues = {
  fullName: "Deniz Ak",
  email: "deniz@example.org",
  title: "Nurse",
  department: "Emergency",
  phone: null,
  roles: ["staff"],
  annualLeaveDays: null,
  weeklyHours: null,
};
const invalidRow = { rowNumber: 3, fullName: null, email: null, causes: [] };
const preview: StaffImportPreview = {
  created: [{ rowNumber: 2, values }],
  updated: [],
  refused: [invalidRow],
  unchangedCount: 0,
  unknownDepartments: [],
  ignoredHeaders: [],
  digest: "digest",
};

test("a new person's row lists only the filled values", () => {
  const row = { rowNumber: 2, values: { ...values, annualLeaveDays: 0 } };

  expect(describeImportRow(row, t)).toEqual(["Nurse · Emergency · Staff", "0 days of leave"]);
});

test("an updated row shows each change from its previous value", () => {
  const lines = describeImportRow(
    {
      rowNumber: 2,
      staffId: "nurse",
      previousValues: values,
      values: { ...values, phone: "+905005550100", roles: ["staff", "technician"] },
      changedColumns: ["phone", "roles"],
    },
    t,
  );

  expect(lines).toEqual(["Phone: (empty) → 0500 555 01 00", "Role: Staff → Staff, Technician"]);
});

test("an invalid row names the column and the value", () => {
  const params = { value: "400", min: 0, max: 365 };
  const cause = { code: "invalid_number", column: "annual_leave_days", params } as const;

  expect(describeImportRow({ ...invalidRow, causes: [cause] }, t)).toEqual([
    "Annual leave: “400” is not a whole number from 0 to 365.",
  ]);
});

test("invalid rows are shown first", () => {
  expect(getVisibleOutcome(preview)).toBe("refused");
});

test("a selected outcome without rows is replaced by one with rows", () => {
  expect(getVisibleOutcome({ ...preview, refused: [] }, "refused")).toBe("created");
});

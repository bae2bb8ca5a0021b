import type { StaffImportPreview, StaffImportValues } from "@/api/generated/api.schemas";
import { createFormatters } from "@/lib/formatters";
import { assignField, findMissingField } from "@/lib/spreadsheets/column-mapping";
import {
  describeImportRow,
  getVisibleOutcome,
  listMappingFields,
} from "@/lib/staff-import/import-rows";
import { i18n } from "@/locales/i18n";

const t = i18n.getFixedT("en");
const formatters = createFormatters("en", { timeZone: "Europe/Istanbul", currency: "TRY" });
const context = { t, formatters, getStaffName: String };
const values: StaffImportValues = {
  fullName: "Deniz Ak",
  email: "deniz@example.org",
  title: "Nurse",
  department: "Emergency",
  phone: null,
  roles: ["staff"],
  annualLeaveDays: null,
  weeklyHours: null,
  staffNumber: null,
  employmentType: null,
  startDate: null,
  openingLeaveDays: null,
};
const invalidRow = { rowNumber: 3, fullName: null, email: null, causes: [] };
const preview: StaffImportPreview = {
  created: [{ rowNumber: 2, values }],
  updated: [],
  flagged: [],
  refused: [invalidRow],
  unchangedCount: 0,
  unknownDepartments: [],
  ignoredHeaders: [],
  digest: "digest",
};

test("a new person's row lists only the filled values", () => {
  const row = { rowNumber: 2, values: { ...values, annualLeaveDays: 0 } };

  expect(describeImportRow(row, context)).toEqual(["Nurse · Emergency · Staff", "0 days of leave"]);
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
    context,
  );

  expect(lines).toEqual(["Phone: (empty) → 0500 555 01 00", "Role: Staff → Staff, Technician"]);
});

test("an invalid row names the column and the value", () => {
  const params = { value: "400", min: 0, max: 365 };
  const cause = { code: "invalid_number", column: "annual_leave_days", params } as const;

  expect(describeImportRow({ ...invalidRow, causes: [cause] }, context)).toEqual([
    "Annual leave: “400” is not a whole number from 0 to 365.",
  ]);
});

test("invalid rows are shown first", () => {
  expect(getVisibleOutcome(preview)).toBe("rejected");
});

test("a selected outcome without rows is replaced by one with rows", () => {
  expect(getVisibleOutcome({ ...preview, refused: [] }, "rejected")).toBe("created");
});

test.each([
  [{ full_name: 0, email: 1 }, undefined],
  [{ first_name: 0, last_name: 1, email: 2 }, undefined],
  [{ first_name: 0, email: 2 }, "last_name"],
  [{ email: 2 }, "full_name"],
  [{ full_name: 0 }, "email"],
])("the mapping %j lacks %s", (mapping, expectedKey) => {
  expect(findMissingField(listMappingFields(t), mapping)?.key).toBe(expectedKey);
});

test("choosing a field for a column takes it from its other column", () => {
  expect(assignField({ title: 2, phone: 3 }, 3, "title")).toEqual({ title: 3 });
});

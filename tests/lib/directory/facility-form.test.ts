import { facilityFormSchema, getFacilityFormValues } from "@/lib/directory/facility-form";

import { buildTestDirectory } from "../../support/directory";

const { facility } = buildTestDirectory("admin");

function parseEdits(edits: Record<string, string>) {
  return facilityFormSchema.safeParse({ ...getFacilityFormValues(facility), ...edits });
}

test.each([
  ["eur", "EUR"],
  ["İNR", "INR"],
])("the currency %s is sent as %s", (currency, expected) => {
  expect(parseEdits({ currency }).data?.currency).toBe(expected);
});

test.each([
  ["currency", "TL"],
  ["timeZone", "Europe/Ankara"],
  ["minRestHours", "49"],
  ["minRestHours", ""],
  ["weeklyHours", "37,5"],
])("%s %j is rejected at its field", (field, value) => {
  expect(parseEdits({ [field]: value }).error?.issues[0]?.path).toEqual([field]);
});

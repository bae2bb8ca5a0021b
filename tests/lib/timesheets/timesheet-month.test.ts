import { getDefaultMonthStart, getTimesheetFileName } from "@/lib/timesheets/timesheet-month";

test.each([
  ["2027-01-10", "2026-12-01"],
  ["2027-01-11", "2027-01-01"],
])("on %s the default month starts on %s", (today, expectedMonthStart) => {
  expect(getDefaultMonthStart(today)).toBe(expectedMonthStart);
});

test.each([
  ["Yoğun Bakım", "puantaj-yogun-bakim-2027-01.xlsx"],
  ["İç Hastalıkları / 2. Kat", "puantaj-ic-hastaliklari-2-kat-2027-01.xlsx"],
  ["Терапия", "puantaj-2027-01.xlsx"],
])("department %s gives the file name %s", (departmentName, expectedName) => {
  expect(getTimesheetFileName("Puantaj", departmentName, "2027-01-01")).toBe(expectedName);
});

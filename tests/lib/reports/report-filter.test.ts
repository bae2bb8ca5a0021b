import { dateRangeSchema, getPresetRange, parseReportFilter } from "@/lib/reports/report-filter";

const TODAY = "2028-03-15";

test.each([
  ["last7Days", "2028-03-09", "2028-03-15"],
  ["thisMonth", "2028-03-01", "2028-03-15"],
  ["lastMonth", "2028-02-01", "2028-02-29"],
  ["last6Weeks", "2028-02-07", "2028-03-15"],
  ["thisYear", "2028-01-01", "2028-03-15"],
  ["last12Months", "2027-04-01", "2028-03-15"],
] as const)("%s is %s to %s", (preset, startDate, endDate) => {
  expect(getPresetRange(preset, TODAY)).toEqual({ startDate, endDate });
});

test("picked dates take precedence over a preset", () => {
  const range = { startDate: "2027-03-01", endDate: "2027-03-31" };

  expect(parseReportFilter({ ...range, preset: "thisYear" }, TODAY)).toEqual(range);
});

test.each([
  undefined,
  { startDate: "2027-03-01" },
  { startDate: "yesterday", endDate: "2027-03-31" },
  { startDate: "2027-02-30", endDate: "2027-03-31" },
  { startDate: "2027-04-01", endDate: "2027-03-31" },
])("parameters %j fall back to the last six weeks", (params) => {
  expect(parseReportFilter(params, TODAY).preset).toBe("last6Weeks");
});

test.each([
  ["2027-12-31", ["The last day cannot be before the first day."]],
  ["2028-01-01", undefined],
  ["2030-12-31", undefined],
  ["2031-01-01", ["A report can cover at most 3 years."]],
])("a range from 2028-01-01 to %s has errors %j", (endDate, expectedMessages) => {
  const { error } = dateRangeSchema.safeParse({ startDate: "2028-01-01", endDate });

  expect(error?.issues.map(({ message }) => message)).toEqual(expectedMessages);
});

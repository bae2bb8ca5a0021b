import { buildWorkedPeriod } from "@/lib/timesheets/worked-hours";

const NIGHT_SHIFT = { startAt: "2027-01-04T20:00:00.000Z", endAt: "2027-01-05T08:00:00.000Z" };

test.each([
  ["20:00", "23:30", "2027-01-04T20:00:00.000Z", "2027-01-04T23:30:00.000Z"],
  ["19:00", "09:00", "2027-01-04T19:00:00.000Z", "2027-01-05T09:00:00.000Z"],
  ["00:30", "08:00", "2027-01-05T00:30:00.000Z", "2027-01-05T08:00:00.000Z"],
])("%s to %s falls on the night shift's own days", (startTime, endTime, startAt, endAt) => {
  const times = { startAt: startTime, endAt: endTime, isUnworked: false };

  expect(buildWorkedPeriod(NIGHT_SHIFT, times, "UTC")).toEqual({ startAt, endAt });
});

test("a shift that was not worked has no duration", () => {
  const times = { startAt: "20:00", endAt: "08:00", isUnworked: true };

  expect(buildWorkedPeriod(NIGHT_SHIFT, times, "UTC").endAt).toBe(NIGHT_SHIFT.startAt);
});

import { convertToInstant, getLocalDate, getLocalTime } from "@/lib/dates/time-zone";

const CASES = [
  ["Europe/Istanbul", "2027-03-31T21:00:00.000Z", "2027-04-01", "00:00"],
  ["Europe/Berlin", "2027-03-28T00:30:00.000Z", "2027-03-28", "01:30"],
  ["Europe/Berlin", "2027-03-28T01:30:00.000Z", "2027-03-28", "03:30"],
  ["Asia/Kathmandu", "2027-01-09T18:20:00.000Z", "2027-01-10", "00:05"],
  ["America/New_York", "2027-01-01T02:00:00.000Z", "2026-12-31", "21:00"],
];

test.each(CASES)("in %s, %s is %s %s", (timeZone, instant, date, time) => {
  expect([getLocalDate(instant, timeZone), getLocalTime(instant, timeZone)]).toEqual([date, time]);
});

test.each(CASES)("in %s, %s is the instant of %s %s", (timeZone, instant, date, time) => {
  expect(convertToInstant(date, time, timeZone)).toBe(instant);
});

test("a zone that the phone does not know uses the phone's own offset", () => {
  const getOffset = jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-120);

  const time = getLocalTime("2027-01-09T10:00:00Z", "Europe/Unknown");

  getOffset.mockRestore();
  expect(time).toBe("12:00");
});

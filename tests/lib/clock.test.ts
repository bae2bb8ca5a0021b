import { getServerTime, recordServerTime } from "@/lib/clock";

const SERVER_TIME = Date.parse("2027-01-11T09:00:00Z");
const MINUTE_MS = 60_000;

afterEach(() => jest.useRealTimers());

test.each([-20, 20])("a device clock that is off by %i minutes is corrected", (minutes) => {
  jest.useFakeTimers({ now: SERVER_TIME + minutes * MINUTE_MS });
  recordServerTime(SERVER_TIME, Date.now());

  jest.advanceTimersByTime(MINUTE_MS);

  expect(getServerTime()).toBe(SERVER_TIME + MINUTE_MS);
});

test("a slow response does not move a correct clock", () => {
  jest.useFakeTimers({ now: SERVER_TIME + 14_000 });

  recordServerTime(SERVER_TIME, SERVER_TIME);

  expect(getServerTime()).toBe(SERVER_TIME + 14_000);
});

test("a device clock that is reset to 2001 gives the last known server time", () => {
  jest.useFakeTimers({ now: SERVER_TIME });
  recordServerTime(SERVER_TIME, Date.now());

  jest.setSystemTime(Date.parse("2001-01-01T00:00:00Z"));

  expect(getServerTime()).toBe(SERVER_TIME);
});

import { countDaysToDeadline, getDownloadExpiry } from "@/lib/privacy/privacy-request";

// 1 April, 00:30 in Istanbul.
const NOW = Date.parse("2027-03-31T21:30:00Z");

test.each([
  ["2027-03-31T12:00:00Z", -1],
  ["2027-04-01T12:00:00Z", 0],
  ["2027-04-30T21:30:00Z", 30],
])("a deadline at %s is %i days away in the facility's zone", (dueAt, expectedDayCount) => {
  expect(countDaysToDeadline({ dueAt }, NOW, "Europe/Istanbul")).toBe(expectedDayCount);
});

test.each([
  [null, null],
  ["2027-03-31T21:30:00Z", null],
  ["2027-03-31T21:31:00Z", "2027-03-31T21:31:00Z"],
])("downloadExpiresAt %p gives the expiry %p", (downloadExpiresAt, expectedExpiry) => {
  expect(getDownloadExpiry({ downloadExpiresAt }, NOW)).toBe(expectedExpiry);
});

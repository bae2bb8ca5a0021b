import { getDayPeriod, getFirstName } from "@/lib/home/greeting";

test.each([
  ["04:59", "night"],
  ["05:00", "morning"],
  ["12:00", "afternoon"],
  ["18:00", "evening"],
  ["22:00", "night"],
])("%s is %s", (localTime, expectedPeriod) => {
  expect(getDayPeriod(localTime)).toBe(expectedPeriod);
});

test.each([
  ["Elif Kaya", "Elif"],
  ["Uzm. Dr. Elif Kaya", "Elif"],
  ["E. K.", "E. K."],
])("%s is greeted as %s", (fullName, expectedName) => {
  expect(getFirstName(fullName)).toBe(expectedName);
});

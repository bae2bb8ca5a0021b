import { hasIdleTimeoutElapsed } from "@/lib/idle-lock";

test.each([
  ["12:29:59", false],
  ["12:30:00", true],
  ["11:59:50", false],
  ["11:00:00", true],
])("after a touch at 12:00, the lock at %s is %s", (time, expected) => {
  expect(
    hasIdleTimeoutElapsed(Date.parse("2027-01-09T12:00:00Z"), Date.parse(`2027-01-09T${time}Z`)),
  ).toBe(expected);
});

import { buildShiftChanges, findDuplicateShifts } from "@/lib/shifts/shift-form";

import { buildShift, buildTestPeriod } from "../../support/shifts";

// The server writes instants without milliseconds.
const SAVED_SHIFT = {
  ...buildShift(0, "08-16"),
  startAt: "2027-01-11T05:00:00Z",
  endAt: "2027-01-11T13:00:00Z",
};
const DETAILS = { ...buildTestPeriod(0, "08-16"), location: "Ward A", headcount: 2 };

test("an edit carries only the changed fields", () => {
  expect(buildShiftChanges(SAVED_SHIFT, { ...DETAILS, headcount: 5 })).toEqual({ headcount: 5 });
});

test.each([
  { location: "Ward A", expected: 1 },
  { location: "Ward B", expected: 0 },
])("the same times in $location give $expected duplicates", ({ location, expected }) => {
  expect(findDuplicateShifts([{ ...DETAILS, location }], [SAVED_SHIFT])).toHaveLength(expected);
});

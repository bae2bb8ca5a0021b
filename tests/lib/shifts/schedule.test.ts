import { buildCandidate, sortCandidates } from "@/lib/shifts/candidates";
import { buildSchedule, getWorkload } from "@/lib/shifts/schedule";

import { buildTestDirectory } from "../../support/directory";
import { buildShift, buildTestPeriod, buildWeek, TIME_ZONE } from "../../support/shifts";

function getNurseWorkload(...weekArguments: Parameters<typeof buildWeek>) {
  return getWorkload(buildSchedule(buildWeek(...weekArguments), "nurse", TIME_ZONE), "2027-01-11");
}

test.each([
  { hours: "16-00", expected: 0 },
  { hours: "16-01", expected: 1 },
  { hours: "00-08", expected: 1 },
  { hours: "08-08", expected: 1 },
])("$hours counts as $expected night shifts", ({ hours, expected }) => {
  expect(getNurseWorkload([buildShift(0, hours, "nurse")]).nightCount).toBe(expected);
});

test("a weekend shift is one that starts on Saturday or Sunday", () => {
  const shifts = [4, 5, 6].map((day) => buildShift(day, "20-08", "nurse"));

  expect(getNurseWorkload(shifts).weekendCount).toBe(2);
});

test("a shift that started last week adds no hours", () => {
  expect(getNurseWorkload([], [{ ...buildTestPeriod(-1, "20-08"), kind: "shift" }]).hours).toBe(0);
});

test("the draft and published copies of an external shift count once", () => {
  const ranges = ["08-16", "08-17"].map((hours) => ({
    ...buildTestPeriod(2, hours),
    kind: "shift" as const,
  }));

  expect(getNurseWorkload([], ranges).hours).toBe(9);
});

test("a shift that was taken over midway counts from the handover", () => {
  const shift = buildShift(0, "08-08", "nurse");
  const week = buildWeek([shift]);
  week.availability[0]!.workedShifts = [{ id: shift.id, ...buildTestPeriod(1, "02-08") }];

  expect(getWorkload(buildSchedule(week, "nurse", TIME_ZONE), "2027-01-11").hours).toBe(6);
});

test("free candidates with the fewest hours come first, and an overlap last", () => {
  const shift = buildShift(0, "08-16");
  const week = buildWeek([
    shift,
    buildShift(0, "12-14", "colleague"),
    buildShift(3, "08-16", "manager"),
  ]);
  const members = buildTestDirectory("manager").activeStaff.filter((staff) => staff.departmentId);

  const candidates = members.map((staff) => buildCandidate(week, [shift], staff, TIME_ZONE));

  expect(sortCandidates(candidates, true).map(({ staff }) => staff.id)).toEqual([
    "nurse",
    "manager",
    "colleague",
  ]);
});

import type { ShiftRead, UnavailableRange } from "@/api/generated/api.schemas";
import { checkShiftEdit } from "@/lib/shifts/conflicts";

import { buildShift, buildTestPeriod, buildWeek, SCHEDULE_SETTINGS } from "../../support/shifts";

function checkAssignment(shift: ShiftRead, others: ShiftRead[], ranges: UnavailableRange[] = []) {
  const assignments = [{ shiftId: shift.id, staffId: "nurse", role: "leader" as const }];
  const week = buildWeek([shift, ...others], ranges);
  return checkShiftEdit(
    week,
    { kind: "shift.assign", payload: { assignments } },
    SCHEDULE_SETTINGS,
  );
}

test("an overlap is a clash with the other shift's times", () => {
  const { clashes } = checkAssignment(buildShift(0, "12-20"), [buildShift(0, "08-16", "nurse")]);

  expect(clashes).toEqual([
    {
      staffId: "nurse",
      shiftId: "0/12-20",
      startAt: "2027-01-11T05:00:00.000Z",
      endAt: "2027-01-11T13:00:00.000Z",
    },
  ]);
});

test("back-to-back shifts give a rest warning and no clash", () => {
  const check = checkAssignment(buildShift(0, "16-00"), [buildShift(0, "08-16", "nurse")]);

  expect(check).toMatchObject({ clashes: [], warnings: [{ kind: "rest" }] });
});

test.each([
  { previousHours: "13-21", expected: [] },
  { previousHours: "14-22", expected: ["rest"] },
])("08–16 after last Sunday's $previousHours warns of $expected", ({ previousHours, expected }) => {
  const range = { ...buildTestPeriod(-1, previousHours), kind: "shift" } as const;

  const { warnings } = checkAssignment(buildShift(0, "08-16"), [], [range]);

  expect(warnings.map(({ kind }) => kind)).toEqual(expected);
});

test.each([
  { hours: "16-08", expected: [] },
  { hours: "16-09", expected: ["weekly_hours"] },
])("24 hours and $hours against a limit of 40 warns of $expected", ({ hours, expected }) => {
  const { warnings } = checkAssignment(buildShift(3, hours), [buildShift(0, "08-08", "nurse")]);

  expect(warnings.map(({ kind }) => kind)).toEqual(expected);
});

test("a night that runs into a day of leave gives a leave warning", () => {
  const leave = { ...buildTestPeriod(1, "00-00"), kind: "leave" } as const;

  const { warnings } = checkAssignment(buildShift(0, "19-09"), [], [leave]);

  expect(warnings).toEqual([{ staffId: "nurse", kind: "leave", shiftIds: ["0/19-09"] }]);
});

test("a role change does not repeat a confirmed warning", () => {
  const check = checkAssignment(buildShift(0, "16-00", "nurse"), [buildShift(0, "08-16", "nurse")]);

  expect(check.warnings).toEqual([]);
});

test("two shifts of one bulk assignment clash with each other", () => {
  const shifts = [buildShift(0, "08-16"), buildShift(0, "12-20")];
  const assignments = shifts.map(({ id }) => ({
    shiftId: id,
    staffId: "nurse",
    role: "leader" as const,
  }));

  const { clashes } = checkShiftEdit(
    buildWeek(shifts),
    { kind: "shift.assign", payload: { assignments } },
    SCHEDULE_SETTINGS,
  );

  expect(clashes.map(({ shiftId }) => shiftId)).toEqual(["0/08-16", "0/12-20"]);
});

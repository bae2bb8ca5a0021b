import type { ShiftRead } from "@/api/generated/api.schemas";
import { buildWeekGrid, listShiftMarks } from "@/lib/shifts/week-grid";
import { countFilledSlots } from "@/lib/shifts/week-rules";

import { buildTestDirectory } from "../../support/directory";
import { buildShift, buildWeek, TIME_ZONE } from "../../support/shifts";

function buildGrid(shifts: ShiftRead[]) {
  return buildWeekGrid(buildWeek(shifts), TIME_ZONE);
}

test("columns are named and ordered by their times", () => {
  const { columns } = buildGrid(
    ["16-08", "08-08", "16-00", "08-16"].map((hours) => buildShift(0, hours)),
  );

  expect(columns.map(({ category }) => category)).toEqual(["fullDay", "day", "evening", "night"]);
});

test("a shift after midnight is in the row of its local date", () => {
  const { rows } = buildGrid([buildShift(1, "00-08")]);

  expect(rows.map(({ shifts }) => shifts.length)).toEqual([0, 1, 0, 0, 0, 0, 0]);
});

test("shifts with the same day and times share a cell", () => {
  const shift = buildShift(0, "08-16");

  const { rows } = buildGrid([shift, { ...shift, id: "second", location: "Ward B" }]);

  expect(rows[0]?.stackSize).toBe(2);
});

test("a missing leader is marked before short staffing", () => {
  const assignments = [{ staffId: "nurse", role: "participant" as const }];

  const marks = listShiftMarks(
    { ...buildShift(0, "08-16"), assignments },
    [],
    buildTestDirectory("manager"),
    0,
  );

  expect(marks.map(({ kind }) => kind)).toEqual(["noLeader", "needs"]);
});

test.each([
  [-1, true],
  [0, false],
])("%i ms from its start, a shift is marked for a deactivated person: %p", (offsetMs, isMarked) => {
  const shift = buildShift(0, "08-16", "nurse");
  const directory = buildTestDirectory("nurse");
  const getStaff = () => ({ ...directory.currentStaff, isActive: false });

  const marks = listShiftMarks(
    shift,
    [],
    { ...directory, getStaff },
    Date.parse(shift.startAt) + offsetMs,
  );

  expect(marks.some(({ kind }) => kind === "deactivated")).toBe(isMarked);
});

test("an overstaffed shift does not fill another", () => {
  const shifts = [buildShift(0, "08-16", "nurse", "colleague", "manager"), buildShift(1, "08-16")];

  expect(countFilledSlots(shifts)).toEqual({ filledCount: 2, headcount: 4 });
});

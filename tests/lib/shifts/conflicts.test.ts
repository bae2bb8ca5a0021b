import type { ShiftRead, UnavailableRange } from "@/api/generated/api.schemas";
import { checkShiftEdits } from "@/lib/shifts/conflicts";

import { buildShift, buildTestPeriod, buildWeek, TIME_ZONE } from "../../support/shifts";

function checkAssignment(shift: ShiftRead, others: ShiftRead[], ranges: UnavailableRange[] = []) {
  const assignments = [{ shiftId: shift.id, staffId: "nurse", role: "leader" as const }];
  const week = buildWeek([shift, ...others], ranges);
  return checkShiftEdits(week, [{ kind: "shift.assign", payload: { assignments } }], TIME_ZONE);
}

test("an overlap has the other shift's times", () => {
  const { overlaps } = checkAssignment(buildShift(0, "12-20"), [buildShift(0, "08-16", "nurse")]);

  expect(overlaps).toEqual([
    {
      staffId: "nurse",
      shiftId: "0/12-20",
      startAt: "2027-01-11T05:00:00.000Z",
      endAt: "2027-01-11T13:00:00.000Z",
    },
  ]);
});

test("a warning names the person and the shift", () => {
  const leave = { ...buildTestPeriod(1, "00-00"), kind: "leave" } as const;

  const { warnings } = checkAssignment(buildShift(0, "19-09"), [], [leave]);

  expect(warnings).toEqual([{ staffId: "nurse", kind: "leave", shiftIds: ["0/19-09"] }]);
});

test("a role change does not repeat a confirmed warning", () => {
  const check = checkAssignment(buildShift(0, "16-00", "nurse"), [buildShift(0, "08-16", "nurse")]);

  expect(check.warnings).toEqual([]);
});

test("two shifts of one bulk assignment overlap each other", () => {
  const shifts = [buildShift(0, "08-16"), buildShift(0, "12-20")];
  const assignments = shifts.map(({ id }) => ({
    shiftId: id,
    staffId: "nurse",
    role: "leader" as const,
  }));

  const { overlaps } = checkShiftEdits(
    buildWeek(shifts),
    [{ kind: "shift.assign", payload: { assignments } }],
    TIME_ZONE,
  );

  expect(overlaps.map(({ shiftId }) => shiftId)).toEqual(["0/08-16", "0/12-20"]);
});

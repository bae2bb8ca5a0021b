import type { DutyShift } from "@/api/generated/api.schemas";
import { listDutyUnits } from "@/lib/duty/duty-units";

function buildShift(start: string, end: string, overrides: Partial<DutyShift> = {}): DutyShift {
  return {
    id: start,
    departmentId: "department",
    startAt: `2027-01-${start}:00+03:00`,
    endAt: `2027-01-${end}:00+03:00`,
    location: "",
    headcount: 3,
    presentCount: 3,
    leaderId: `leader-${start}`,
    ...overrides,
  };
}

function getUnit(shifts: DutyShift[], time: string) {
  return listDutyUnits(shifts, Date.parse(`2027-01-${time}:00+03:00`), "Europe/Istanbul")[0];
}

test.each([
  ["11T15", "leader-11T08"],
  ["11T16", "leader-11T16"],
  ["12T07", "leader-11T16"],
])("a stored board at %s names %s", (time, expectedLeaderId) => {
  const shifts = [buildShift("11T08", "11T16"), buildShift("11T16", "12T08")];

  expect(getUnit(shifts, time)?.leaderIds).toEqual([expectedLeaderId]);
});

test("a surplus on one shift does not hide a shortage on another", () => {
  const shifts = [
    buildShift("11T08", "11T16", { presentCount: 4 }),
    buildShift("11T09", "11T17", { presentCount: 2 }),
  ];

  expect(getUnit(shifts, "11T12")?.openSlotCount).toBe(1);
});

test("tonight's short shift counts today, and tomorrow's does not", () => {
  const shifts = [
    buildShift("11T16", "12T08", { presentCount: 2 }),
    buildShift("12T08", "12T16", { presentCount: 2 }),
  ];

  expect(getUnit(shifts, "11T12")?.shortShifts.map(({ id }) => id)).toEqual(["11T16"]);
});

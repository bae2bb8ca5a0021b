import type { ShiftRead } from "@/api/generated/api.schemas";
import { listShiftEdits, setCell, type ShiftOption } from "@/lib/rosters/cell-edits";
import { applyShiftEdit } from "@/lib/shifts/pending-shift-edits";

import { buildShift, TIME_ZONE } from "../../support/shifts";

const DAY_OPTION: ShiftOption = {
  key: "day",
  label: "08–16",
  startTime: "08:00",
  endTime: "16:00",
  shiftTypeId: null,
  location: "",
};

function tapNurseCell(dayShifts: ShiftRead[], option: ShiftOption | null, absentId?: string) {
  const isPresent = (staffId: string) => staffId !== absentId;
  const target = {
    staffId: "nurse",
    date: "2027-01-11",
    dayShifts,
    timeZone: TIME_ZONE,
    isPresent,
  };
  return setCell(target, option, "new");
}

function listMembers(shifts: ShiftRead[]) {
  return shifts.map(({ assignments }) =>
    assignments.map(({ staffId, role }) => `${staffId}:${role}`).sort(),
  );
}

test("the first person on a shift leads it", () => {
  expect(listMembers(tapNurseCell([buildShift(0, "08-16")], DAY_OPTION))).toEqual([
    ["nurse:leader"],
  ]);
});

test("a person takes over from a leader who will not be there", () => {
  const shifts = tapNurseCell([buildShift(0, "08-16", "colleague")], DAY_OPTION, "colleague");

  expect(listMembers(shifts)).toEqual([["colleague:participant", "nurse:leader"]]);
});

test("the chosen shift replaces the person's other shift of that day", () => {
  const dayShifts = [buildShift(0, "08-16", "colleague"), buildShift(0, "16-08", "nurse")];

  expect(listMembers(tapNurseCell(dayShifts, DAY_OPTION))).toEqual([
    ["colleague:leader", "nurse:participant"],
    [],
  ]);
});

test("a second tap clears the cell", () => {
  expect(listMembers(tapNurseCell([buildShift(0, "08-16", "nurse")], DAY_OPTION))).toEqual([[]]);
});

test("a cleared leader is succeeded by someone who will be there", () => {
  const shifts = tapNurseCell(
    [buildShift(0, "08-16", "nurse", "colleague", "manager")],
    null,
    "colleague",
  );

  expect(listMembers(shifts)).toEqual([["colleague:participant", "manager:leader"]]);
});

test("a day without the chosen shift gets one", () => {
  expect(tapNurseCell([], DAY_OPTION)).toMatchObject([
    { id: "new", startAt: "2027-01-11T05:00:00.000Z", headcount: 1 },
  ]);
});

test.each([
  { name: "a new shift", before: [] },
  {
    name: "a replaced leader",
    before: [buildShift(0, "16-08", "nurse", "colleague"), buildShift(0, "08-16")],
  },
])("the edits of $name apply the change, and their reverse undoes it", ({ before }) => {
  const after = tapNurseCell(before, DAY_OPTION);

  const edited = listShiftEdits(before, after).reduce(applyShiftEdit, before);
  const undone = listShiftEdits(after, before).reduce(applyShiftEdit, edited);

  expect([edited, undone].map(listMembers)).toEqual([after, before].map(listMembers));
});

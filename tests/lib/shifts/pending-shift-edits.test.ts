import {
  applyPendingShiftItems,
  applyShiftEdit,
  type ShiftItem,
} from "@/lib/shifts/pending-shift-edits";

import { buildShift, buildWeek } from "../../support/shifts";

const SHIFT = buildShift(0, "08-16", "nurse", "colleague");
const PUBLISHED_WEEK = { ...buildWeek([SHIFT]), status: "published" } as const;

function buildDeleteItem(recordId: string, isRevisionConfirmed: boolean): ShiftItem {
  const { departmentId, weekStart } = PUBLISHED_WEEK;
  const payload = { departmentId, weekStart, isRevisionConfirmed, shiftIds: [SHIFT.id] };
  return { id: "item", updatedAt: "2027-01-04T08:00:00Z", kind: "shift.delete", recordId, payload };
}

test("a pending edit shows a published week as a draft", () => {
  const week = applyPendingShiftItems(PUBLISHED_WEEK, [buildDeleteItem("week", true)]);

  expect(week).toMatchObject({ status: "draft", shifts: [], isRevisionConfirmed: true });
});

test("an edit that was queued before publication does not confirm a revision", () => {
  const week = applyPendingShiftItems(PUBLISHED_WEEK, [buildDeleteItem("week", false)]);

  expect(week.isRevisionConfirmed).toBe(false);
});

test("only the edited shift is marked as pending", () => {
  const { payload, ...item } = buildDeleteItem("week", false);
  const edit = {
    kind: "shift.update",
    payload: { ...payload, shiftId: SHIFT.id, headcount: 4 },
  } as const;

  const week = applyPendingShiftItems(buildWeek([SHIFT, buildShift(1, "08-16")]), [
    { ...item, ...edit },
  ]);

  expect(week.pendingShiftIds).toEqual(["0/08-16"]);
});

test("another week's edit leaves the week untouched", () => {
  expect(applyPendingShiftItems(PUBLISHED_WEEK, [buildDeleteItem("other", true)])).toBe(
    PUBLISHED_WEEK,
  );
});

test("a creation that the server has confirmed keeps the confirmed shift", () => {
  const shifts = applyShiftEdit([SHIFT], { kind: "shift.create", payload: { shifts: [SHIFT] } });

  expect(shifts).toEqual([SHIFT]);
});

test("a new leader is listed first", () => {
  const assignments = [
    { shiftId: SHIFT.id, staffId: "nurse", role: "participant" as const },
    { shiftId: SHIFT.id, staffId: "colleague", role: "leader" as const },
  ];

  const [shift] = applyShiftEdit([SHIFT], { kind: "shift.assign", payload: { assignments } });

  expect(shift?.assignments.map(({ staffId }) => staffId)).toEqual(["colleague", "nurse"]);
});

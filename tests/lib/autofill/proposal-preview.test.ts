import type { ShiftRead } from "@/api/generated/api.schemas";
import { listProposedShifts } from "@/lib/autofill/proposal-preview";

function buildShift(headcount: number, ...staffIds: string[]): ShiftRead {
  return {
    id: "shift",
    startAt: "2027-01-11T05:00:00Z",
    endAt: "2027-01-11T13:00:00Z",
    location: "",
    headcount,
    shiftTypeId: null,
    assignments: staffIds.map((staffId) => ({ staffId, role: "participant" })),
  };
}

test("making an assigned person the leader adds nobody", () => {
  const shifts = listProposedShifts([buildShift(1, "nurse")], {
    assignments: [{ shiftId: "shift", staffId: "nurse", role: "leader" }],
    shortages: [],
  });

  expect(shifts).toMatchObject([{ addedCount: 0, proposedAssignments: [{ isPromotion: true }] }]);
});

test("a proposed leader is listed first", () => {
  const shifts = listProposedShifts([buildShift(2)], {
    assignments: [
      { shiftId: "shift", staffId: "nurse", role: "participant" },
      { shiftId: "shift", staffId: "colleague", role: "leader" },
    ],
    shortages: [],
  });

  expect(shifts).toMatchObject([
    { proposedAssignments: [{ staffId: "colleague" }, { staffId: "nurse" }] },
  ]);
});

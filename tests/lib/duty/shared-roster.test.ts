import { filterAssignments } from "@/lib/duty/shared-roster";

import { buildShift } from "../../support/shifts";

test("a search keeps only the matching people's rows", () => {
  const shifts = [buildShift(0, "08-16", "nurse", "colleague"), buildShift(1, "08-16", "manager")];

  const matches = filterAssignments(shifts, (staffId) => staffId === "colleague");

  expect(matches.map(({ assignments }) => assignments.map(({ staffId }) => staffId))).toEqual([
    ["colleague"],
  ]);
});

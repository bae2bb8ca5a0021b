import type { Directory } from "@/lib/directory/directory";
import { getOccurrencePhase, isOwnOccurrence } from "@/lib/tasks/occurrences";

import { buildOccurrence } from "../../support/tasks";

const DIRECTORY = {
  currentStaff: { id: "nurse", departmentId: "department" },
  ownTeamIds: ["team"],
} as Directory;

function buildShift(start: string, end: string, departmentId = "department") {
  return { departmentId, startAt: `2027-01-04T${start}:00Z`, endAt: `2027-01-04T${end}:00Z` };
}

test.each([
  ["07:59", "upcoming"],
  ["08:00", "open"],
  ["16:00", "missed"],
])("at %s an unanswered occurrence is %s", (time, expected) => {
  expect(getOccurrencePhase(buildOccurrence(), Date.parse(`2027-01-04T${time}:00Z`))).toBe(
    expected,
  );
});

test.each([
  ["on the shift", {}, [buildShift("08:00", "16:00")], true],
  ["on the next shift", {}, [buildShift("16:00", "23:00")], false],
  ["on a shift elsewhere", {}, [buildShift("08:00", "16:00", "other")], false],
  ["without a published roster", { isRostered: false }, [], true],
  ["in its team", { teamId: "team" }, [], true],
  [
    "on the shift of a colleague's own check",
    { assigneeId: "colleague" },
    [buildShift("08:00", "16:00")],
    false,
  ],
])("for a nurse %s", (_situation, overrides, shifts, expected) => {
  expect(isOwnOccurrence(buildOccurrence(overrides), DIRECTORY, shifts)).toBe(expected);
});

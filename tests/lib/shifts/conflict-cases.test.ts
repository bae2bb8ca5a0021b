/** The server runs the same cases. Times are in 2027, at UTC+3. */
import type { UnavailableRange } from "@/api/generated/api.schemas";
import { findConflicts } from "@/lib/shifts/conflicts";
import { buildSchedule } from "@/lib/shifts/schedule";

import cases from "../../../test-cases/shift-conflicts.json";
import { buildShift, buildWeek, TIME_ZONE } from "../../support/shifts";

function parsePeriod(text: string) {
  const [startAt = "", endAt = ""] = text
    .split("/")
    .map((part) => `2027-${part.replace(" ", "T")}:00+03:00`);
  return { startAt, endAt };
}

test.each(cases)("$name", ({ shift, ranges, expected }) => {
  const unavailableRanges = Object.entries(ranges).flatMap(([kind, periods]) =>
    periods.map((text: string) => ({ kind, ...parsePeriod(text) }) as UnavailableRange),
  );
  const schedule = buildSchedule(buildWeek([], unavailableRanges), "nurse", TIME_ZONE);

  const conflicts = findConflicts(schedule, [{ ...buildShift(0, "08-16"), ...parsePeriod(shift) }]);

  expect(conflicts.map(({ kind }) => kind)).toEqual(expected);
});

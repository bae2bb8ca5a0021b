import { getMonthStart } from "@/lib/dates/local-date";
import type { ShiftWeekKey } from "@/lib/shifts/pending-shift-edits";

export function getAutofillPath({ departmentId, weekStart }: ShiftWeekKey) {
  return `/autofill/${departmentId}/${getMonthStart(weekStart)}?weekStart=${weekStart}`;
}

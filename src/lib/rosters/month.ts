/** A month is planned in whole weeks, so it runs to the Sunday of its last week. */
import type {
  RosterKey,
  RosterRead,
  ShiftRead,
  ShiftTypeRead,
  ShiftWeekStatus,
} from "@/api/generated/api.schemas";
import { addLocalDays, getMonthEnd, getWeekStart, listLocalDates } from "@/lib/dates/local-date";
import type { ShiftWeek, ShiftWeekKey } from "@/lib/shifts/pending-shift-edits";
import { canSubmitWeek } from "@/lib/shifts/week-rules";

export type RosterParams = Pick<RosterKey, "departmentId" | "monthStart">;

/** It is also a `ShiftPlan`. */
export interface RosterMonth extends RosterRead {
  weeks: ShiftWeek[];
  /** The shifts of `weeks`, with unsent edits applied. */
  shifts: ShiftRead[];
  shiftTypes: ShiftTypeRead[];
}

function getPlanningEnd(monthStart: string): string {
  return addLocalDays(getWeekStart(getMonthEnd(monthStart)), 6);
}

export function listPlanningDates(monthStart: string): string[] {
  return listLocalDates(monthStart, getPlanningEnd(monthStart));
}

export function listWeekKeys({ departmentId, monthStart }: RosterKey): ShiftWeekKey[] {
  const weekStarts = new Set(listPlanningDates(monthStart).map(getWeekStart));
  return Array.from(weekStarts, (weekStart) => ({ departmentId, weekStart }));
}

export function isInMonth(localDate: string, monthStart: string): boolean {
  return localDate.slice(0, 7) === monthStart.slice(0, 7);
}

/** The first days usually belong to a week that was planned with the previous month. */
export function hasOwnShifts({ weeks, monthStart }: RosterMonth): boolean {
  return weeks.some((week) => week.weekStart >= monthStart && week.shifts.length > 0);
}

export function needsSetup({ shifts, shiftTypes }: RosterMonth): boolean {
  return shifts.length === 0 && shiftTypes.every(({ isArchived }) => isArchived);
}

/** The status of the week that is furthest from publication; undefined before any is planned. */
export function getMonthStatus(month: RosterMonth): ShiftWeekStatus | undefined {
  const statuses = month.weeks
    .filter((week) => canSubmitWeek(week) || week.status === "submitted")
    .map(({ status }) => status);
  const order = ["returned", "draft", "submitted"] as const;
  const openStatus = order.find((status) => statuses.includes(status));
  return openStatus ?? (hasOwnShifts(month) ? "published" : undefined);
}

export function findShiftWeek({ weeks }: RosterMonth, shiftId: string): ShiftWeek | undefined {
  return weeks.find(({ shifts }) => shifts.some(({ id }) => id === shiftId));
}

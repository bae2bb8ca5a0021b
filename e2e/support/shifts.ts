import { randomUUID } from "node:crypto";

import {
  ScheduleConflict,
  type ShiftAssignmentWrite,
  type ShiftWeekRead,
} from "@/api/generated/api.schemas";
import { addLocalDays, getWeekStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import type { ShiftWeekKey } from "@/lib/shifts/pending-shift-edits";
import { buildPeriod } from "@/lib/shifts/periods";

import type { ApiUser } from "./api";
import { TIME_ZONE } from "./dates";
import type { Hospital } from "./hospital";
import type { Phone } from "./phone";

/** A Monday that stays in the future, so that tests can assert literal dates. */
export const WEEK_START = "2040-03-05";

export interface ShiftOptions {
  /** 0 is Monday. */
  day?: number;
  start?: string;
  end?: string;
  location?: string;
  headcount?: number;
  leader?: ApiUser;
  participants?: ApiUser[];
}

export function getWeekPath({ departmentId, weekStart }: ShiftWeekKey) {
  return `/shifts?view=week&departmentId=${departmentId}&weekStart=${weekStart}`;
}

export function fetchWeek(hospital: Hospital, key: Partial<ShiftWeekKey> = {}) {
  const { departmentId = hospital.departmentId, weekStart = WEEK_START } = key;
  return hospital.admin.callApi<ShiftWeekRead>(
    "GET",
    `/shift-weeks?departmentId=${departmentId}&weekStart=${weekStart}`,
  );
}

function buildShift(weekStart: string, options: ShiftOptions) {
  const { day = 0, start = "08:00", end = "16:00", location = "Ward A", headcount = 3 } = options;
  const { leader, participants = [] } = options;
  const id = randomUUID();
  const times = { startTime: start, endTime: end };
  const period = buildPeriod(addLocalDays(weekStart, day), times, TIME_ZONE);
  const assignments = [...(leader ? [leader] : []), ...participants].map(
    (user): ShiftAssignmentWrite => ({
      shiftId: id,
      staffId: user.id,
      role: user === leader ? "leader" : "participant",
    }),
  );
  return { shift: { id, ...period, location, headcount }, assignments };
}

function confirmAllWarnings(members: { staffId: string }[]) {
  return members.flatMap(({ staffId }) =>
    Object.values(ScheduleConflict).map((kind) => ({ staffId, kind })),
  );
}

/** Adds shifts to a week as the admin, confirming every warning, and returns the draft. */
export async function createWeek(
  hospital: Hospital,
  shiftOptions: ShiftOptions[],
  key: Partial<ShiftWeekKey> = {},
) {
  const { id: recordId, departmentId, weekStart } = await fetchWeek(hospital, key);
  const address = { departmentId, weekStart, isRevisionConfirmed: true };
  const entries = shiftOptions.map((options) => buildShift(weekStart, options));
  const shifts = entries.map((entry) => entry.shift);
  await hospital.admin.sendItem({
    kind: "shift.create",
    recordId,
    payload: { ...address, shifts },
  });

  const assignments = entries.flatMap((entry) => entry.assignments);
  const confirmedWarnings = confirmAllWarnings(assignments);
  if (assignments.length > 0) {
    const payload = { ...address, assignments, confirmedWarnings };
    await hospital.admin.sendItem({ kind: "shift.assign", recordId, payload });
  }
  return fetchWeek(hospital, key);
}

/** Submits as the manager. Every shift needs a leader. */
export function submitWeek(hospital: Hospital, week: ShiftWeekRead) {
  return hospital.manager.callApi<ShiftWeekRead>("POST", `/shift-weeks/${week.id}/submit`);
}

/** Confirms every warning. */
export async function publishWeek(hospital: Hospital, week: ShiftWeekRead) {
  const { id, version, shifts } = await submitWeek(hospital, week);
  const confirmedWarnings = confirmAllWarnings(shifts.flatMap(({ assignments }) => assignments));
  return hospital.admin.callApi<ShiftWeekRead>("POST", `/shift-weeks/${id}/approve`, {
    version,
    confirmedWarnings,
  });
}

/** `shiftLabel` is a part of the cell's label, such as "Mon 5 Mar · 08:00". */
export async function openAssignSheet(phone: Phone, shiftLabel: string) {
  await phone.pressRow(shiftLabel);
  await phone.pressButton("Assign staff");
}

export async function assignStaff(phone: Phone, ...names: string[]) {
  for (const name of names) await phone.toggleCheckbox(name);
  await phone.pressButton("Assign to selected shifts");
}

/** For tests with leave, which cannot be requested as far ahead as WEEK_START. */
export function getUpcomingWeekStart(weekOffset: number) {
  return addLocalDays(getWeekStart(getLocalDate(Date.now(), TIME_ZONE)), 7 * weekOffset);
}

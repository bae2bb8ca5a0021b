import { randomUUID } from "node:crypto";

import type { CoverRequestRead, PagePublishedShiftRead } from "@/api/generated/api.schemas";
import { countDaysBetween, getWeekStart } from "@/lib/dates/local-date";
import { getLocalDate, getLocalTime } from "@/lib/dates/time-zone";

import type { ApiUser } from "./api";
import { TIME_ZONE } from "./dates";
import type { Hospital } from "./hospital";
import { createWeek, publishWeek, type ShiftOptions } from "./shifts";

const HOUR_MS = 60 * 60_000;

/** Publishes the nurse's Monday 08:00–16:00 shift, with later `otherShifts`, and returns the ids. */
export async function publishNurseShift(hospital: Hospital, otherShifts: ShiftOptions[] = []) {
  const week = await createWeek(hospital, [{ leader: hospital.nurse }, ...otherShifts]);
  return (await publishWeek(hospital, week)).shifts.map(({ id }) => id);
}

/** Publishes a 24-hour shift that the nurse has led for the last four hours. */
export async function publishCurrentShift(hospital: Hospital, options: ShiftOptions = {}) {
  const startAt = Date.now() - 4 * HOUR_MS;
  const date = getLocalDate(startAt, TIME_ZONE);
  const time = getLocalTime(startAt, TIME_ZONE);
  const weekStart = getWeekStart(date);
  const shift = { day: countDaysBetween(weekStart, date), start: time, end: time };
  const week = await createWeek(
    hospital,
    [{ ...shift, headcount: 1, leader: hospital.nurse, ...options }],
    { weekStart },
  );
  return (await publishWeek(hospital, week)).shifts[0]!;
}

/** Asks everyone as the nurse, and offers to take the shift as each of `volunteers`. */
export async function requestCover(
  hospital: Hospital,
  shiftId: string,
  volunteers: ApiUser[] = [],
) {
  const { id } = await hospital.nurse.callApi<CoverRequestRead>("POST", "/cover-requests", {
    id: randomUUID(),
    shiftId,
    staffId: hospital.nurse.id,
  });
  for (const user of volunteers) await user.callApi("PUT", `/cover-requests/${id}/offer`, {});
  return id;
}

export async function createCoverRequest(
  hospital: Hospital,
  { volunteers, otherShifts }: { volunteers?: ApiUser[]; otherShifts?: ShiftOptions[] } = {},
) {
  const [shiftId] = await publishNurseShift(hospital, otherShifts);
  return requestCover(hospital, shiftId!, volunteers);
}

export async function listOwnShiftIds(user: ApiUser) {
  const { items } = await user.callApi<PagePublishedShiftRead>("GET", "/shifts/mine");
  return items.map(({ id }) => id);
}

import type { CoverRequestDetail, PagePublishedShiftRead } from "@/api/generated/api.schemas";

import type { ApiUser } from "./api";
import type { Hospital } from "./hospital";
import { createWeek, publishWeek, type ShiftOptions } from "./shifts";

/** Publishes the nurse's Monday 08:00–16:00 shift, with later `otherShifts`, and returns its id. */
export async function publishNurseShift(hospital: Hospital, otherShifts: ShiftOptions[] = []) {
  const week = await createWeek(hospital, [{ leader: hospital.nurse }, ...otherShifts]);
  return (await publishWeek(hospital, week)).shifts[0]!.id;
}

/** Asks for cover of the nurse's shift as the nurse, and offers as each of `volunteers`. */
export async function createCoverRequest(
  hospital: Hospital,
  { volunteers = [], otherShifts }: { volunteers?: ApiUser[]; otherShifts?: ShiftOptions[] } = {},
) {
  const shiftId = await publishNurseShift(hospital, otherShifts);
  const { id } = await hospital.nurse.callApi<CoverRequestDetail>("POST", "/cover-requests", {
    shiftId,
    staffId: hospital.nurse.id,
  });
  for (const user of volunteers) await user.callApi("PUT", `/cover-requests/${id}/offer`);
  return id;
}

export function acceptOffer(hospital: Hospital, requestId: string, volunteer: ApiUser) {
  const path = `/cover-requests/${requestId}/accept`;
  return hospital.manager.callApi("POST", path, { staffId: volunteer.id });
}

export async function countOwnShifts(user: ApiUser) {
  return (await user.callApi<PagePublishedShiftRead>("GET", "/shifts/mine")).items.length;
}

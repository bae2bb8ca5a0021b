import { randomUUID } from "node:crypto";

import type {
  AbsenceRead,
  EvaluationCreate,
  EvaluationRead,
  LeaveRequestCreate,
  DirectoryRead,
} from "@/api/generated/api.schemas";

import type { ApiUser } from "./api";
import { TODAY, YEAR } from "./dates";
import type { Hospital } from "./hospital";

/** `start` and `end` are "MM-dd" in the current year. */
export function buildLeavePeriod(start: string, end: string) {
  return { startDate: `${YEAR}-${start}`, endDate: `${YEAR}-${end}` };
}

export function buildOneDayPeriod(localDate: string) {
  return { startDate: localDate, endDate: localDate };
}

/** Requests leave, by default annual leave for 8–12 February, and returns the request's id. */
export async function requestLeave(user: ApiUser, overrides: Partial<LeaveRequestCreate> = {}) {
  const recordId = randomUUID();
  const payload = { type: "annual", ...buildLeavePeriod("02-08", "02-12"), ...overrides } as const;
  await user.sendItem({ kind: "leave.request", recordId, payload });
  return recordId;
}

export async function createApprovedLeave(
  hospital: Hospital,
  overrides: Partial<LeaveRequestCreate> = {},
  user = hospital.nurse,
) {
  const requestId = await requestLeave(user, overrides);
  await hospital.admin.callApi("POST", `/leave/requests/${requestId}/approve`, {});
  return requestId;
}

export function setNurseEntitlement({ admin, nurse }: Hospital, annualLeaveDays: number) {
  return admin.callApi("PATCH", `/staff/${nurse.id}`, { annualLeaveDays });
}

export async function enableWorkingDayCounting({ admin }: Hospital) {
  const { facility } = await admin.callApi<DirectoryRead>("GET", "/organization");
  const { name, timeZone, currency, minRestHours, weeklyHours } = facility;
  const settings = { name, timeZone, currency, minRestHours, weeklyHours };
  await admin.callApi("PUT", "/facility", { ...settings, leaveCounting: "working_days" });
}

export function createAbsence({ manager, nurse }: Hospital, date = TODAY, reason = "No call") {
  return manager.callApi<AbsenceRead>("POST", "/absences", { staffId: nurse.id, date, reason });
}

export function createEvaluation(hospital: Hospital, overrides: Partial<EvaluationCreate> = {}) {
  return hospital.manager.callApi<EvaluationRead>("POST", "/evaluations", {
    staffId: hospital.nurse.id,
    period: `${YEAR - 1}-Q4`,
    scores: { quality: 3, punctuality: 3, teamwork: 3, initiative: 3 },
    ...overrides,
  });
}

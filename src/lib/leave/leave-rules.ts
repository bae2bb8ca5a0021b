import type {
  LeaveCalendar,
  LeaveEventRead,
  LeaveOfflineSet,
  LeaveRequestCreate,
  LeaveRequestRead,
  LeaveStatus,
} from "@/api/generated/api.schemas";
import { countDaysBetween } from "@/lib/dates/local-date";
import {
  calculateCharge,
  findExceededBalance,
  getDaysInYear,
  type LeavePeriod,
} from "@/lib/leave/leave-charge";

/** The statuses that occupy their dates. */
export const ACTIVE_LEAVE_STATUSES: LeaveStatus[] = ["pending", "approved"];

/** The error that the server would answer with, so that a form can show it offline too. */
interface LeaveError {
  code:
    | "leave_balance_exceeded"
    | "leave_end_before_start"
    | "leave_out_of_range"
    | "leave_overlap"
    | "leave_too_long";
  field: keyof LeavePeriod;
  params?: Record<string, number>;
}

export function includesDate({ startDate, endDate }: LeavePeriod, date: string): boolean {
  return startDate <= date && date <= endDate;
}

export function hasApprovedLeave(leave: LeaveOfflineSet | undefined, date: string): boolean {
  return !!leave?.requests.some(
    (request) => request.status === "approved" && includesDate(request, date),
  );
}

/** The part of a request's history that the phone has offline. */
export function listLatestDecision(request: LeaveRequestRead): LeaveEventRead[] {
  const { id, status: kind, decidedBy: actorId, decidedAt: at, decisionNote: note } = request;
  if (!actorId || !at || kind === "pending" || kind === "withdrawn") return [];
  return [{ id, kind, actorId, at, note, refundedDays: 0, previousEndDate: null }];
}

export function findPeriodError(
  period: LeavePeriod,
  { minDate, maxDate, maxDayCount }: LeaveCalendar,
): LeaveError | undefined {
  for (const field of ["startDate", "endDate"] as const) {
    if (period[field] < minDate || period[field] > maxDate)
      return { code: "leave_out_of_range", field };
  }
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  if (dayCount < 1) return { code: "leave_end_before_start", field: "endDate" };
  if (dayCount > maxDayCount)
    return { code: "leave_too_long", field: "endDate", params: { maxDayCount } };
  return undefined;
}

export function findRequestError(
  request: LeaveRequestCreate,
  { requests, balances, calendar }: LeaveOfflineSet,
): LeaveError | undefined {
  const periodError = findPeriodError(request, calendar);
  if (periodError) return periodError;

  const hasOverlap = requests.some(
    ({ type, status, startDate, endDate }) =>
      ACTIVE_LEAVE_STATUSES.includes(status) &&
      // Only sickness may interrupt annual leave.
      !(request.type === "sick" && type === "annual") &&
      startDate <= request.endDate &&
      request.startDate <= endDate,
  );
  if (hasOverlap) return { code: "leave_overlap", field: "startDate" };

  const charge = calculateCharge(request, calendar);
  const exceededBalance = findExceededBalance(charge, balances);
  if (request.type !== "annual" || !exceededBalance) return undefined;
  const { year, remainingDays } = exceededBalance;
  return {
    code: "leave_balance_exceeded",
    field: "endDate",
    params: {
      year,
      requestedDays: getDaysInYear(charge, year),
      remainingDays: Math.max(remainingDays, 0),
    },
  };
}

/** Shows unsent requests and withdrawals on top of what the server confirmed. */
import type {
  LeaveCalendar,
  LeaveOfflineSet,
  LeaveRequestItem,
  LeaveRequestRead,
  OutboxItem,
} from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import { calculateCharge, getCalendarOfType, getDaysInYear } from "@/lib/leave/leave-charge";

/** `hasUnsentEdit` is about the outbox; the status `pending` is about the manager's decision. */
export type LeaveRequest = LeaveRequestRead & { hasUnsentEdit?: boolean };

export interface OwnLeave extends LeaveOfflineSet {
  /** From the latest start date. */
  requests: LeaveRequest[];
}

function buildNewRequest(
  { recordId, payload, updatedAt }: LeaveRequestItem,
  calendar: LeaveCalendar,
  staffId: string,
): LeaveRequest {
  return {
    ...calculateCharge(payload, getCalendarOfType(calendar, payload.type)),
    id: recordId,
    staffId,
    type: payload.type,
    status: "pending",
    note: payload.note ?? "",
    createdBy: staffId,
    createdAt: updatedAt,
    decidedBy: null,
    decidedAt: null,
    decisionNote: "",
    version: 0,
    hasUnsentEdit: true,
  };
}

function sumPendingDays(requests: LeaveRequest[], year: number): number {
  return requests
    .filter(({ type, status }) => type === "annual" && status === "pending")
    .reduce((sum, request) => sum + getDaysInYear(request, year), 0);
}

export function applyPendingLeaveItems(
  { requests: confirmedRequests, balances, calendar }: LeaveOfflineSet,
  items: readonly OutboxItem[],
  staffId: string,
): OwnLeave {
  const requestsById = indexById<LeaveRequest>(confirmedRequests);
  for (const item of items) {
    const request = requestsById.get(item.recordId);
    if (item.kind === "leave.request" && !request) {
      requestsById.set(item.recordId, buildNewRequest(item, calendar, staffId));
    } else if (item.kind === "leave.withdraw" && request?.status === "pending") {
      requestsById.set(item.recordId, { ...request, status: "withdrawn", hasUnsentEdit: true });
    }
  }
  const requests = [...requestsById.values()].sort(
    (first, second) =>
      Date.parse(second.startDate) - Date.parse(first.startDate) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return {
    requests,
    calendar,
    balances: balances.map((balance) => ({
      ...balance,
      pendingDays: sumPendingDays(requests, balance.year),
    })),
  };
}

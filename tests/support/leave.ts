import type { LeaveOfflineSet, LeaveRequestRead } from "@/api/generated/api.schemas";

export function buildLeaveRequest(overrides: Partial<LeaveRequestRead> = {}): LeaveRequestRead {
  return {
    id: "request",
    staffId: "nurse",
    type: "annual",
    startDate: "2027-02-08",
    endDate: "2027-02-12",
    startYearDays: 5,
    nextYearDays: 0,
    startYearRefund: 0,
    nextYearRefund: 0,
    status: "pending",
    note: "",
    createdBy: "nurse",
    createdAt: "2027-01-04T08:00:00Z",
    decidedBy: null,
    decidedAt: null,
    decisionNote: "",
    version: 1,
    ...overrides,
  };
}

/** Counts calendar days, with `remainingDays` left in each year from 2026 to 2028. */
export function buildLeaveSet(
  requests: LeaveRequestRead[] = [],
  remainingDays = 14,
): LeaveOfflineSet {
  return {
    requests,
    balances: [2026, 2027, 2028].map((year) => ({
      year,
      entitledDays: 14,
      carriedDays: 0,
      adjustedDays: 0,
      approvedDays: 14 - remainingDays,
      pendingDays: 0,
      remainingDays,
    })),
    calendar: {
      counting: "calendar_days",
      minDate: "2026-01-01",
      maxDate: "2028-12-31",
      maxDayCount: 366,
      dayWeights: [],
      holidays: [],
    },
  };
}

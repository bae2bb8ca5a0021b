import { z } from "zod";

import { type ListTicketsParams, TicketStatusFilter } from "@/api/generated/api.schemas";
import { isFacilityMaintainer } from "@/lib/assets/asset-rules";
import { getLocalDate } from "@/lib/dates/time-zone";
import type { Directory } from "@/lib/directory/directory";
import { isTicketOpen, type Ticket } from "@/lib/maintenance/ticket-rules";
import { matchesSearch } from "@/lib/text";

export type TicketFilter = {
  status: TicketStatusFilter;
  departmentId?: string;
  /** Reported by or assigned to the user. */
  isMine?: boolean;
  /** Open and past a deadline. The phone decides this, since it changes with the time. */
  isLate?: boolean;
  assetId?: string;
  /** With `costTo`, selects the tickets whose cost counts between the two local dates. */
  costFrom?: string;
  costTo?: string;
};

// A cost period's total and the late tickets are known only when all of the tickets are loaded.
const LARGE_PAGE_SIZE = 500;

const costPeriodSchema = z
  .object({ costFrom: z.iso.date(), costTo: z.iso.date() })
  .refine(({ costFrom, costTo }) => costFrom <= costTo);

/** Completes route parameters, and drops the invalid ones that a deep link can set. */
export function parseTicketFilter(
  params: Partial<TicketFilter> | undefined,
  directory: Directory,
): TicketFilter {
  return {
    status: Object.values(TicketStatusFilter).find((status) => status === params?.status) ?? "open",
    departmentId: directory.getDepartment(params?.departmentId)?.id,
    isMine: String(params?.isMine) === "true",
    isLate: String(params?.isLate) === "true",
    ...costPeriodSchema.safeParse(params).data,
  };
}

/** True if the filter includes finished tickets, of which the phone keeps only the last week. */
export function isHistoryFilter(filter: TicketFilter): boolean {
  return filter.status === "all" || !isTicketOpen(filter);
}

/** A ticket's cost counts when it was resolved, or while unresolved, when it was reported. */
export function getCostTime(ticket: Ticket): string {
  return ticket.resolvedAt ?? ticket.reportedAt;
}

function matchesStatus(ticket: Ticket, { status }: TicketFilter): boolean {
  if (status === "open") return isTicketOpen(ticket);
  return status === "all" || ticket.status === status;
}

function matchesCostPeriod(ticket: Ticket, filter: TicketFilter, timeZone: string): boolean {
  if (!filter.costFrom || !filter.costTo) return true;
  const costDate = getLocalDate(getCostTime(ticket), timeZone);
  return Number(ticket.totalCost) > 0 && filter.costFrom <= costDate && costDate <= filter.costTo;
}

export function isTicketParticipant(ticket: Ticket, staffId: string): boolean {
  return ticket.reporterId === staffId || ticket.technicianId === staffId;
}

export function matchesTicketFilter(
  ticket: Ticket,
  filter: TicketFilter,
  { currentStaff, facility }: Directory,
): boolean {
  return (
    (!filter.departmentId || ticket.departmentId === filter.departmentId) &&
    (!filter.isMine || isTicketParticipant(ticket, currentStaff.id)) &&
    (!filter.assetId || ticket.assetId === filter.assetId) &&
    matchesStatus(ticket, filter) &&
    matchesCostPeriod(ticket, filter, facility.timeZone)
  );
}

export function matchesTicketSearch(
  { number, asset, description }: Ticket,
  search: string,
): boolean {
  return matchesSearch(search, `#${number ?? ""}`, asset, description);
}

function isScopeInOfflineSet(
  { isMine, departmentId }: TicketFilter,
  directory: Directory,
): boolean {
  // Only an admin who has no maintenance role reads open tickets that the phone does not keep.
  if (isMine || isFacilityMaintainer(directory) || !directory.isAdmin) return true;
  return departmentId !== undefined && directory.offlineDepartmentIds.includes(departmentId);
}

/** Returns the server request that the filter needs, or null if the offline set answers it. */
export function buildTicketParams(
  filter: TicketFilter,
  search: string,
  directory: Directory,
): ListTicketsParams | null {
  if (!isHistoryFilter(filter) && isScopeInOfflineSet(filter, directory)) return null;
  const { isLate, ...serverFilter } = filter;
  return {
    ...serverFilter,
    search: search.trim() || undefined,
    limit: filter.costFrom || isLate ? LARGE_PAGE_SIZE : undefined,
  };
}

import type { TicketChange, TicketRead } from "@/api/generated/api.schemas";
import { isFacilityMaintainer } from "@/lib/assets/asset-rules";
import { isTicketParticipant } from "@/lib/maintenance/ticket-filter";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import { prefetchThumbnails } from "@/offline/files/file-access";
import { ticketQueries } from "@/offline/maintenance/ticket-queries";
import { CALENDAR_KEY } from "@/offline/plans/plan-queries";
import { prefetchHistories, prefetchOfflineSet, storeRecordChange } from "@/offline/record-cache";
import type { UserSession } from "@/offline/user-session";

function isInOfflineSet(session: UserSession, ticket: TicketRead): boolean {
  const directory = getCachedDirectory(session);
  if (isTicketParticipant(ticket, session.staffId)) return true;
  if (!directory) return false;
  return (
    isFacilityMaintainer(directory) || directory.offlineDepartmentIds.includes(ticket.departmentId)
  );
}

/** History and photos are kept for the user's own tickets, and for those that they may claim. */
function needsOfflineDetails(session: UserSession, ticket: TicketRead): boolean {
  const canClaim = ticket.status === "reported" && !!getCachedDirectory(session)?.isTechnician;
  return canClaim || isTicketParticipant(ticket, session.staffId);
}

function listPhotoFileIds(tickets: TicketRead[]): string[] {
  return tickets.flatMap(({ photos }) => photos.map(({ fileId }) => fileId));
}

export function storeTicketChange(session: UserSession, { ticket, events }: TicketChange): void {
  const needsDetails = needsOfflineDetails(session, ticket);
  storeRecordChange(session, ticketQueries, {
    record: ticket,
    events,
    isInOfflineSet: isInOfflineSet(session, ticket),
    needsOfflineHistory: needsDetails,
  });
  if (needsDetails) void prefetchThumbnails(session, listPhotoFileIds([ticket]));
  if (ticket.planId) session.scheduleInvalidation(CALENDAR_KEY);
}

export async function prefetchTickets(session: UserSession): Promise<void> {
  const tickets = await prefetchOfflineSet(session, ticketQueries);
  const detailedTickets = tickets.filter((ticket) => needsOfflineDetails(session, ticket));
  void prefetchThumbnails(session, listPhotoFileIds(detailedTickets));
  await prefetchHistories(session, ticketQueries, detailedTickets);
}

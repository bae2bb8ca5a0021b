import type { TicketChange, TicketEventRead, TicketRead } from "@/api/generated/api.schemas";
import { groupBy, splitIntoChunks } from "@/lib/collections";
import { isTicketParticipant } from "@/lib/maintenance/ticket-filter";
import { mergeEvents, selectNewer, upsertRecords } from "@/lib/versions";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import { prefetchThumbnails } from "@/offline/files/file-access";
import {
  fetchTicketEvents,
  getTicketEventsQuery,
  getTicketQuery,
  offlineTicketsQuery,
  TICKET_EVENTS_KEY,
  TICKET_PAGES_KEY,
} from "@/offline/maintenance/ticket-queries";
import { CALENDAR_KEY } from "@/offline/plans/plan-queries";
import type { UserSession } from "@/offline/user-session";

const TICKET_IDS_PER_REQUEST = 100;
// Admins and technicians receive every change in the facility.
const REFETCH_DELAY_MS = 1000;

function isInOfflineSet(session: UserSession, ticket: TicketRead): boolean {
  const directory = getCachedDirectory(session);
  if (isTicketParticipant(ticket, session.staffId) || directory?.isTechnician) return true;
  return directory?.offlineDepartmentIds.includes(ticket.departmentId) ?? false;
}

/** History and photos are kept for the user's own tickets, and for those that they may claim. */
function needsOfflineDetails(session: UserSession, ticket: TicketRead): boolean {
  const canClaim = ticket.status === "reported" && !!getCachedDirectory(session)?.isTechnician;
  return canClaim || isTicketParticipant(ticket, session.staffId);
}

function listPhotoFileIds(tickets: TicketRead[]): string[] {
  return tickets.flatMap(({ photos }) => photos.map(({ fileId }) => fileId));
}

function storeEvents(
  { queryClient }: UserSession,
  ticketId: string,
  events: TicketEventRead[],
): void {
  const { queryKey } = getTicketEventsQuery(ticketId);
  queryClient.setQueryData(queryKey, (cached) => mergeEvents(cached, events));
}

function storeTicket(session: UserSession, ticket: TicketRead, isOwnEdit: boolean): void {
  const { queryClient } = session;
  // An updater that returns undefined leaves its query unchanged.
  queryClient.setQueryData(offlineTicketsQuery.queryKey, (cached) => {
    const isKept =
      isOwnEdit || isInOfflineSet(session, ticket) || cached?.some(({ id }) => id === ticket.id);
    return isKept ? upsertRecords(cached, [ticket]) : undefined;
  });
  const { queryKey } = getTicketQuery(ticket.id);
  if (queryClient.getQueryState(queryKey)) {
    queryClient.setQueryData(queryKey, (cached) => selectNewer(cached, ticket));
  }
}

/** Applies a live update or an outbox result to every query that shows the ticket. */
export function storeTicketChange(session: UserSession, { ticket, events }: TicketChange): void {
  const isOwnEdit = events.some(({ actorId }) => actorId === session.staffId);
  storeTicket(session, ticket, isOwnEdit);

  const eventsQuery = getTicketEventsQuery(ticket.id);
  const hasHistory = session.queryClient.getQueryState(eventsQuery.queryKey) !== undefined;
  if (hasHistory) storeEvents(session, ticket.id, events);
  if (needsOfflineDetails(session, ticket)) {
    if (!hasHistory) void session.queryClient.prefetchQuery(eventsQuery);
    void prefetchThumbnails(session, listPhotoFileIds([ticket]));
  }

  session.scheduleInvalidation(TICKET_PAGES_KEY, REFETCH_DELAY_MS);
  if (ticket.planId) session.scheduleInvalidation(CALENDAR_KEY);
}

/** Fetches the offline tickets with their details, and drops the history of other tickets. */
export async function prefetchTickets(session: UserSession): Promise<void> {
  const tickets = await session.queryClient.fetchQuery(offlineTicketsQuery);
  session.queryClient.removeQueries({
    queryKey: TICKET_EVENTS_KEY,
    type: "inactive",
    predicate: ({ queryKey }) => !tickets.some(({ id }) => id === queryKey.at(-1)),
  });

  const detailedTickets = tickets.filter((ticket) => needsOfflineDetails(session, ticket));
  void prefetchThumbnails(session, listPhotoFileIds(detailedTickets));
  for (const chunk of splitIntoChunks(detailedTickets, TICKET_IDS_PER_REQUEST)) {
    const events = await fetchTicketEvents(chunk.map(({ id }) => id));
    groupBy(events, ({ ticketId }) => ticketId).forEach((history, ticketId) =>
      storeEvents(session, ticketId, history),
    );
  }
}

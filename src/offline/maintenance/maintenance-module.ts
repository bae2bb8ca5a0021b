import type { TicketChange } from "@/api/generated/api.schemas";
import { describeTicketEntry } from "@/offline/maintenance/describe-ticket-entry";
import { prefetchTickets, storeTicketChange } from "@/offline/maintenance/ticket-cache";
import { ticketQueries } from "@/offline/maintenance/ticket-queries";
import type { OfflineModule } from "@/offline/offline-module";
import { CALENDAR_KEY, prefetchCalendar } from "@/offline/plans/plan-queries";

export const maintenanceModule: OfflineModule = {
  persistedKeys: [ticketQueries.offlineSet.queryKey, ticketQueries.historyKey, CALENDAR_KEY],
  prefetchQueries: (session) => Promise.all([prefetchTickets(session), prefetchCalendar(session)]),
  describeEntry: describeTicketEntry,
  subscribeToEvents(session) {
    session.socket.on("ticket:update", (change: TicketChange) =>
      storeTicketChange(session, change),
    );
  },
  storeRecord(session, record) {
    if (record.recordType === "ticket") storeTicketChange(session, record);
  },
};

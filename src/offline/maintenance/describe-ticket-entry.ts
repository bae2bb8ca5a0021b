import { formatAmountInput } from "@/lib/maintenance/amount-input";
import { isTicketItem, type TicketItem } from "@/lib/maintenance/pending-ticket-edits";
import { getEventKind } from "@/lib/maintenance/pending-ticket-events";
import { findLastStatusEvent } from "@/lib/maintenance/ticket-history";
import { joinDetails } from "@/lib/text";
import { i18n } from "@/locales/i18n";
import { ticketQueries } from "@/offline/maintenance/ticket-queries";
import type { EntryDescription } from "@/offline/offline-module";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import { findCachedRecord } from "@/offline/record-cache";
import type { UserSession } from "@/offline/user-session";

function findTicketAsset(session: UserSession, ticketId: string): string | undefined {
  for (const { item } of session.outbox.entries) {
    if (item.kind === "ticket.create" && item.recordId === ticketId) return item.payload.asset;
  }
  return findCachedRecord(session, ticketQueries, ticketId)?.asset;
}

function describeAction(item: TicketItem): string {
  const status =
    item.kind === "ticket.set_status" && i18n.t(`maintenance.statuses.${item.payload.status}`);
  return i18n.t(`maintenance.edits.${getEventKind(item)}`, { status });
}

function getTypedText(item: TicketItem): string | undefined {
  switch (item.kind) {
    case "ticket.create":
      return item.payload.description;
    case "ticket.update":
      return joinDetails(item.payload.asset, item.payload.description);
    case "ticket.set_status":
      return joinDetails(item.payload.note, item.payload.calibration?.reportNumber);
    case "ticket.set_labour_cost":
      return formatAmountInput(item.payload.labourCost);
    case "ticket.add_material":
    case "ticket.update_material": {
      const { name, quantity = "", unit, unitCost = "" } = item.payload;
      return joinDetails(name, formatAmountInput(quantity), unit, formatAmountInput(unitCost));
    }
    default:
      return undefined;
  }
}

function describeHold({ queryClient }: UserSession, ticketId: string): string {
  const events = queryClient.getQueryData(ticketQueries.getHistory(ticketId).queryKey) ?? [];
  const note = findLastStatusEvent(events.filter(({ payload }) => payload.status === "on_hold"))
    ?.payload.text;
  return joinDetails(i18n.t("errors.ticket_on_hold"), note);
}

export function describeTicketEntry(
  session: UserSession,
  { item, sequence, error }: OutboxEntry,
): EntryDescription | undefined {
  if (!isTicketItem(item)) return undefined;
  return {
    icon: item.kind === "ticket.create" ? "fault" : "maintenance",
    action: describeAction(item),
    subject: findTicketAsset(session, item.recordId),
    text: getTypedText(item),
    reason: error?.code === "ticket_on_hold" ? describeHold(session, item.recordId) : undefined,
    editRoute:
      item.kind === "ticket.create"
        ? { name: "FaultReport", params: { entrySequence: sequence } }
        : undefined,
  };
}

import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { TicketStatusChip, UrgencyChip } from "@/components/maintenance/ticket-chips";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { SectionQueryState } from "@/components/ui/section-query-state";
import { Text } from "@/components/ui/text";
import { useTicketList } from "@/hooks/maintenance/use-ticket-list";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { getLocalDate } from "@/lib/dates/time-zone";
import { isTicketOpen, type Ticket } from "@/lib/maintenance/ticket-rules";
import { getElapsedMs } from "@/lib/maintenance/ticket-times";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

const PAGE_ROW_COUNT = 6;
const MAX_TITLE_LENGTH = 60;

function getRowStyle(ticket: Ticket): Pick<ListRowProps, "icon" | "tone"> {
  if (ticket.isCalibration) return { icon: "approval", tone: "warning" };
  if (ticket.planId) return { icon: "repeat", tone: "success" };
  return isTicketOpen(ticket)
    ? { icon: "fault", tone: "danger" }
    : { icon: "maintenance", tone: "info" };
}

function getFirstSentence(text: string): string {
  const [sentence = ""] = text.split(/\.(?:\s|$)|\n/);
  return sentence.length > MAX_TITLE_LENGTH ? `${sentence.slice(0, MAX_TITLE_LENGTH)}…` : sentence;
}

function HistoryTrailing({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { formatMoney } = useFormatters();
  if (!isTicketOpen(ticket)) {
    return Number(ticket.totalCost) > 0 ? <Text>{formatMoney(ticket.totalCost, 0)}</Text> : null;
  }
  if (ticket.number === null) return null;
  return ticket.urgency === "critical" ? (
    <UrgencyChip urgency="critical" />
  ) : (
    <TicketStatusChip status={ticket.status} />
  );
}

export function HistoryRow({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useDirectory().facility;
  const { formatDate, formatDuration } = useFormatters();
  const getStaffName = useStaffName();
  const duration = formatDuration(getElapsedMs(ticket, useNow()));
  const { planId, resolvedAt, technicianId, description, resolution } = ticket;

  function getTitle(): string {
    const summary = getFirstSentence(planId ? description : (resolution ?? description));
    if (summary) return summary;
    if (ticket.isCalibration) return t("assets.calibration.title");
    return t(planId ? "maintenance.plannedJob" : "maintenance.unsent.title");
  }

  function getDescription(): string {
    if (ticket.number === null) return t("maintenance.unsent.chip");
    if (!resolvedAt) {
      const technician = technicianId && getStaffName(technicianId);
      return joinDetails(t("maintenance.times.openFor", { duration }), technician);
    }
    const date = formatDate(getLocalDate(resolvedAt, timeZone));
    return joinDetails(date, !planId && t("assets.repairedIn", { duration }));
  }

  return (
    <ListRow
      {...getRowStyle(ticket)}
      title={getTitle()}
      description={getDescription()}
      trailing={<HistoryTrailing ticket={ticket} />}
      onPress={() => navigation.navigate("TicketDetail", { ticketId: ticket.id })}
    />
  );
}

/** The asset's open tickets, then the finished ones from the most recent. */
export function AssetHistory({ assetId }: { assetId: string }): ReactElement {
  const { t } = useTranslation();
  const tickets = useTicketList({ status: "all", assetId }, "");
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);

  function showMore(): void {
    setRowCount(rowCount + 4 * PAGE_ROW_COUNT);
    tickets.loadNextPage();
  }

  return (
    <>
      <SectionHeader title={t("assets.history")} />
      <SectionQueryState query={tickets}>
        {(data) => {
          const rows = [...data.filter(isTicketOpen), ...data.filter((row) => !isTicketOpen(row))];
          return (
            <>
              <Card isPadded={false}>
                {rows.slice(0, rowCount).map((ticket) => (
                  <HistoryRow key={ticket.id} ticket={ticket} />
                ))}
                {rows.length === 0 && (
                  <ListRow icon="checkCircle" tone="success" title={t("assets.noHistory")} />
                )}
              </Card>
              {(rows.length > rowCount || tickets.hasNextPage) && (
                <Button
                  label={t("assets.showMore")}
                  variant="secondary"
                  size="small"
                  onPress={showMore}
                />
              )}
            </>
          );
        }}
      </SectionQueryState>
    </>
  );
}

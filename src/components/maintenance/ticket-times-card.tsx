import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { isTicketOpen, type Ticket } from "@/lib/maintenance/ticket-rules";
import { getElapsedMs, listDeadlines, type TicketDeadline } from "@/lib/maintenance/ticket-times";

function DeadlineChip({ deadline }: { deadline: TicketDeadline }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const now = useNow();
  const { dueAt, reachedAt, isLate } = deadline;
  const time = reachedAt ? Date.parse(reachedAt) : now;
  const duration = formatDuration(Math.abs(time - Date.parse(dueAt)));

  if (isLate) return <Chip tone="danger" label={t("maintenance.times.lateBy", { duration })} />;
  if (reachedAt) return <Chip tone="success" icon="check" label={t("maintenance.times.onTime")} />;
  return <Chip label={t("maintenance.times.left", { duration })} />;
}

export function TicketTimesCard({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatDateTime, formatDay } = useFormatters();
  const now = useNow();
  const deadlines = listDeadlines(ticket, now);
  const duration = formatDuration(getElapsedMs(ticket, now));

  function describeDeadline({ dueAt, reachedAt }: TicketDeadline): string {
    if (ticket.dueDate) return formatDay(ticket.dueDate, now);
    if (!reachedAt) return t("maintenance.times.dueAt", { time: formatDateTime(dueAt, now) });
    const reportTime = Date.parse(ticket.reportedAt);
    return t("maintenance.times.took", {
      duration: formatDuration(Date.parse(reachedAt) - reportTime),
      target: formatDuration(Date.parse(dueAt) - reportTime),
    });
  }

  if (deadlines.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t("maintenance.times.title")}
        detail={isTicketOpen(ticket) ? t("maintenance.times.openFor", { duration }) : undefined}
      />
      <Card isPadded={false}>
        {deadlines.map((deadline) => (
          <ListRow
            key={deadline.kind}
            title={t(`maintenance.times.${deadline.kind}`)}
            description={describeDeadline(deadline)}
            chips={<DeadlineChip deadline={deadline} />}
          />
        ))}
      </Card>
    </>
  );
}

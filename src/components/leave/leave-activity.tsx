import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveEventRead, LeaveRequestDetail } from "@/api/generated/api.schemas";
import { ActivityRow } from "@/components/ui/activity-row";
import { SectionHeader } from "@/components/ui/section-header";
import { LEAVE_EVENT_ICONS } from "@/constants/leave";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";

export function LeaveActivity({
  request,
  events,
}: Pick<LeaveRequestDetail, "request" | "events">): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const { formatDate } = useFormatters();
  const creationEvent = request.createdBy === request.staffId ? "requested" : "recorded";

  function describeEvent({ kind, actorId, refundedDays, previousEndDate }: LeaveEventRead): string {
    const values = {
      name: getStaffName(actorId),
      days: t("leave.days", { count: Math.abs(refundedDays) }),
      date: previousEndDate && formatDate(previousEndDate, "d MMM"),
    };
    if (refundedDays < 0) return t("leave.events.recharged", values);
    if (kind === "shortened" && request.type === "annual")
      return t("leave.events.shortenedWithRefund", values);
    return t(`leave.events.${kind}`, values);
  }

  return (
    <>
      <SectionHeader title={t("common.activity")} />
      {[...events].reverse().map((event) => (
        <ActivityRow
          key={event.id}
          icon={LEAVE_EVENT_ICONS[event.kind]}
          summary={describeEvent(event)}
          note={event.note}
          at={event.at}
        />
      ))}
      <ActivityRow
        icon="add"
        summary={t(`leave.events.${creationEvent}`, { name: getStaffName(request.createdBy) })}
        note={request.note}
        at={request.createdAt}
        isPending={request.version === 0}
      />
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveRequestRead } from "@/api/generated/api.schemas";
import { ActivityRow } from "@/components/ui/activity-row";
import { SectionHeader } from "@/components/ui/section-header";
import { LEAVE_STATUS_STYLES } from "@/constants/leave";
import { useStaffName } from "@/hooks/use-staff-name";

export function LeaveActivity({ request }: { request: LeaveRequestRead }): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const { status, decidedAt } = request;
  const isDecided = decidedAt !== null && status !== "pending" && status !== "withdrawn";
  const creationEvent = request.createdBy === request.staffId ? "requested" : "recorded";

  return (
    <>
      <SectionHeader title={t("common.activity")} />
      {isDecided && (
        <ActivityRow
          icon={LEAVE_STATUS_STYLES[status].icon}
          summary={t(`leave.events.${status}`, { name: getStaffName(request.decidedBy) })}
          note={request.decisionNote}
          at={decidedAt}
        />
      )}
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

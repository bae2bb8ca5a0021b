import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveRequestRead } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { NoteSheet } from "@/components/ui/note-sheet";
import type { SheetVisibility } from "@/components/ui/sheet";
import { type LeaveDecisionKind, useDecideLeave } from "@/hooks/leave/use-leave-actions";
import { useLeaveFormatters } from "@/hooks/leave/use-leave-formatters";
import { useStaffName } from "@/hooks/use-staff-name";

interface LeaveDecisionSheetProps extends SheetVisibility {
  request: LeaveRequestRead;
  kind: LeaveDecisionKind;
}

export function LeaveDecisionSheet({
  request,
  kind,
  ...visibility
}: LeaveDecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useLeaveFormatters();
  const getStaffName = useStaffName();
  const decideLeave = useDecideLeave(request.id, kind);
  return (
    <NoteSheet
      {...visibility}
      title={t(`leave.decisions.${kind}.title`)}
      subtitle={t("leave.decisions.message", {
        name: getStaffName(request.staffId),
        period: formatPeriod(request),
      })}
      fieldLabel={t("leave.optionalNote")}
      submitLabel={t(`leave.decisions.${kind}.confirm`)}
      maxLength={API_LIMITS.LeaveDecision.note.maxLength}
      onSubmit={decideLeave}
    />
  );
}

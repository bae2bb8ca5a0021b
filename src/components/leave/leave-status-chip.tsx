import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveStatus } from "@/api/generated/api.schemas";
import { Chip } from "@/components/ui/chip";
import { LEAVE_STATUS_STYLES } from "@/constants/leave";

export function LeaveStatusChip({ status }: { status: LeaveStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`leave.statuses.${status}`)} tone={LEAVE_STATUS_STYLES[status].tone} />;
}

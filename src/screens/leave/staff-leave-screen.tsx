import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LeaveHistoryList } from "@/components/leave/leave-history-list";
import { StaffRecordsScreen } from "@/components/staff/staff-records-screen";

export function StaffLeaveScreen({ route }: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const { staffId } = route.params;
  return (
    <StaffRecordsScreen title={t("leave.history")} staffId={staffId}>
      <LeaveHistoryList staffId={staffId} />
    </StaffRecordsScreen>
  );
}

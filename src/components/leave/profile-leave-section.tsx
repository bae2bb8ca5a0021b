import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LeaveBalanceCard } from "@/components/leave/leave-balance-card";
import { RecentAbsencesSection } from "@/components/leave/recent-absences-section";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { LEAVE_TYPE_STYLES } from "@/constants/leave";
import { canRecordTimeOff } from "@/lib/leave/leave-permissions";
import { canReadPersonnelRecords } from "@/lib/staff/staff-rules";
import { useDirectory } from "@/providers/directory-provider";

/** A person's balance and absences. Renders nothing for a viewer who may not read them. */
export function ProfileLeaveSection({ staffId }: { staffId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  if (!canReadPersonnelRecords(directory, staffId)) return null;

  return (
    <>
      <SectionHeader title={t("leave.title")} />
      <LeaveBalanceCard staffId={staffId} />
      <Card isPadded={false}>
        <ListRow
          icon="history"
          title={t("leave.history")}
          onPress={() => navigation.navigate("StaffLeave", { staffId })}
        />
        <ListRow
          icon="document"
          title={t("leave.ledger.title")}
          onPress={() => navigation.navigate("LeaveLedger", { staffId })}
        />
        {staffId === directory.currentStaff.id && (
          <ListRow
            {...LEAVE_TYPE_STYLES.annual}
            title={t("leave.new")}
            onPress={() => navigation.navigate("NewLeaveRequest")}
          />
        )}
        {canRecordTimeOff(directory, staffId) && (
          <ListRow
            {...LEAVE_TYPE_STYLES.sick}
            title={t("leave.sickLeave.new")}
            onPress={() => navigation.navigate("NewSickLeave", { staffId })}
          />
        )}
      </Card>
      <RecentAbsencesSection staffId={staffId} />
    </>
  );
}

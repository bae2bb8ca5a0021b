import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AbsenceCard } from "@/components/leave/absence-card";
import { MonthTimeline } from "@/components/leave/month-timeline";
import { StaffLeaveRow } from "@/components/leave/staff-leave-row";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { PersonRow } from "@/components/ui/person-row";
import { ABSENCE_STYLE, LEAVE_STATUS_STYLES } from "@/constants/leave";
import { useFormatters } from "@/hooks/use-formatters";
import type { TimeOff } from "@/lib/leave/time-off";

interface TimeOffCardProps {
  entry: TimeOff;
  monthStart: string;
}

export function TimeOffCard({ entry, monthStart }: TimeOffCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { tone } = entry.kind === "absence" ? ABSENCE_STYLE : LEAVE_STATUS_STYLES[entry.status];
  const timeline = <MonthTimeline monthStart={monthStart} period={entry} tone={tone} />;

  if (entry.kind === "absence") {
    return (
      <AbsenceCard absence={entry}>
        <PersonRow
          staffId={entry.staffId}
          description={formatDate(entry.date, "d MMM")}
          trailing={<Chip label={t("leave.absences.absent")} tone={tone} />}
        />
        {timeline}
      </AbsenceCard>
    );
  }
  return (
    <Card
      testID="leave-card"
      isPadded={false}
      onPress={() => navigation.navigate("LeaveRequest", { requestId: entry.id })}
    >
      <StaffLeaveRow request={entry} />
      {timeline}
    </Card>
  );
}

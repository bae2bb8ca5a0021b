import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AbsenceCard } from "@/components/leave/absence-card";
import { StaffRecordsScreen } from "@/components/staff/staff-records-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { getAbsencesQuery } from "@/offline/leave/leave-queries";

export function StaffAbsencesScreen({
  route,
}: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const { staffId } = route.params;
  const query = useQuery(getAbsencesQuery(staffId));
  return (
    <StaffRecordsScreen title={t("leave.absences.title")} staffId={staffId}>
      <List
        query={query}
        renderItem={(absence) => <AbsenceCard absence={absence} />}
        estimatedItemSize={64}
        gap={8}
        emptyState={<EmptyState icon="calendar" title={t("leave.absences.empty")} />}
      />
    </StaffRecordsScreen>
  );
}

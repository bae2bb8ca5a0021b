import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AbsenceCard } from "@/components/leave/absence-card";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { SectionQueryState } from "@/components/ui/section-query-state";
import { Text } from "@/components/ui/text";
import { canRecordTimeOff } from "@/lib/leave/leave-permissions";
import { getAbsencesQuery } from "@/offline/leave/leave-queries";
import { useDirectory } from "@/providers/directory-provider";

const RECENT_ABSENCE_COUNT = 3;

export function RecentAbsencesSection({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRecord = canRecordTimeOff(useDirectory(), staffId);
  const query = useQuery(getAbsencesQuery(staffId));
  const recordAction = {
    label: t("leave.absences.add"),
    icon: "add",
    onPress: () => navigation.navigate("NewAbsence", { staffId }),
  } as const;

  return (
    <>
      <SectionHeader
        title={t("leave.absences.title")}
        action={canRecord ? recordAction : undefined}
      />
      <SectionQueryState query={query}>
        {(absences) => (
          <>
            {absences.length === 0 && (
              <Card>
                <Text color="content-secondary">{t("leave.absences.empty")}</Text>
              </Card>
            )}
            {absences.slice(0, RECENT_ABSENCE_COUNT).map((absence) => (
              <AbsenceCard key={absence.id} absence={absence} />
            ))}
            {absences.length > RECENT_ABSENCE_COUNT && (
              <Button
                label={t("leave.absences.showAll", { total: absences.length })}
                variant="secondary"
                size="small"
                onPress={() => navigation.navigate("StaffAbsences", { staffId })}
              />
            )}
          </>
        )}
      </SectionQueryState>
    </>
  );
}

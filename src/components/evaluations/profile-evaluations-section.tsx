import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EvaluationTrendCard } from "@/components/evaluations/evaluation-trend-card";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { SectionQueryState } from "@/components/ui/section-query-state";
import { canEvaluateStaff } from "@/lib/evaluations/evaluation-rules";
import { canReadPersonnelRecords } from "@/lib/staff/staff-rules";
import { getEvaluationTrendQuery } from "@/offline/evaluations/evaluation-queries";
import { useDirectory } from "@/providers/directory-provider";

/** A person's evaluation trend. Renders nothing for a viewer who may not read it. */
export function ProfileEvaluationsSection({ staffId }: { staffId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const canRead = canReadPersonnelRecords(directory, staffId);
  const trend = useQuery({ ...getEvaluationTrendQuery(staffId), enabled: canRead });
  const evaluateAction = {
    label: t("evaluations.evaluate"),
    icon: "add",
    onPress: () => navigation.navigate("NewEvaluation", { staffId }),
  } as const;

  if (!canRead) return null;
  return (
    <>
      <SectionHeader
        title={t("evaluations.title")}
        action={canEvaluateStaff(directory, staffId) ? evaluateAction : undefined}
      />
      <SectionQueryState query={trend}>
        {(points) => <EvaluationTrendCard points={points} />}
      </SectionQueryState>
      {!!trend.data?.length && (
        <Card isPadded={false}>
          <ListRow
            icon="star"
            tone="lime"
            title={t("evaluations.showAll")}
            onPress={() => navigation.navigate("StaffEvaluations", { staffId })}
          />
        </Card>
      )}
    </>
  );
}

import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EvaluationCard } from "@/components/evaluations/evaluation-card";
import { StaffRecordsScreen } from "@/components/staff/staff-records-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import { canEvaluateStaff } from "@/lib/evaluations/evaluation-rules";
import { getEvaluationsQuery } from "@/offline/evaluations/evaluation-queries";
import { useDirectory } from "@/providers/directory-provider";

export function StaffEvaluationsScreen({
  route,
}: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staffId } = route.params;
  const canEvaluate = canEvaluateStaff(useDirectory(), staffId);
  const query = useQuery(getEvaluationsQuery(staffId));
  const newAction = {
    label: t("evaluations.new"),
    icon: "add",
    onPress: () => navigation.navigate("NewEvaluation", { staffId }),
  } as const;

  return (
    <StaffRecordsScreen
      title={t("evaluations.title")}
      staffId={staffId}
      actions={canEvaluate && <IconButton variant="primary" {...newAction} />}
    >
      <List
        query={query}
        renderItem={(evaluation) => <EvaluationCard evaluation={evaluation} />}
        estimatedItemSize={210}
        emptyState={
          <EmptyState
            icon="star"
            title={t("evaluations.emptyTitle")}
            message={t("evaluations.emptyMessage")}
            action={canEvaluate ? newAction : undefined}
          />
        }
      />
    </StaffRecordsScreen>
  );
}

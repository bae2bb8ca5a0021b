import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MaintenancePlanRead } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { useIntervalText } from "@/hooks/plans/use-interval-text";
import { useNewPlanAction } from "@/hooks/plans/use-new-plan-action";
import { useFormatters } from "@/hooks/use-formatters";
import { joinDetails } from "@/lib/text";

interface AssetPlansProps {
  assetId: string;
  plans: MaintenancePlanRead[];
  canAdd: boolean;
}

export function AssetPlans({ assetId, plans, canAdd }: AssetPlansProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const getIntervalText = useIntervalText();
  const newPlanAction = useNewPlanAction({ assetId });

  if (!canAdd && plans.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("assets.plans")} action={canAdd ? newPlanAction : undefined} />
      <Card isPadded={false}>
        {plans.map((plan) => (
          <ListRow
            key={plan.id}
            icon={plan.isCalibration ? "approval" : "repeat"}
            tone={plan.isActive ? "lime" : "neutral"}
            title={t(plan.isCalibration ? "assets.calibration.title" : "maintenance.plannedJob")}
            description={joinDetails(
              getIntervalText(plan),
              plan.isActive
                ? t("plans.nextJobDay", { day: formatDate(plan.nextDue) })
                : t("plans.paused"),
            )}
            onPress={() => navigation.navigate("PlanDetail", { planId: plan.id })}
          />
        ))}
        {plans.length === 0 && <ListRow icon="repeat" title={t("plans.emptyTitle")} />}
      </Card>
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MaintenancePlanRead } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { Footer } from "@/components/ui/screen";
import { StepButton } from "@/components/ui/step-button";
import { useUpdatePlan } from "@/hooks/plans/use-plans";
import { useAction } from "@/hooks/use-action";

export function PlanFooter({ plan }: { plan: MaintenancePlanRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updatePlan = useAction(useUpdatePlan(plan.id));

  return (
    <Footer>
      <StepButton
        label={t(plan.isActive ? "plans.pause" : "plans.resume")}
        variant="secondary"
        className="grow"
        isLoading={updatePlan.isRunning}
        onPress={() => updatePlan.runAction({ isActive: !plan.isActive })}
      />
      <Button
        label={t("plans.edit")}
        icon="edit"
        className="grow-[9]"
        onPress={() => navigation.navigate("EditPlan", { planId: plan.id })}
      />
    </Footer>
  );
}

import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { MaintenancePlanCreate, MaintenancePlanRead } from "@/api/generated/api.schemas";
import { NoDepartmentsState } from "@/components/directory/no-departments-state";
import { PlanForm } from "@/components/plans/plan-form";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import type { NewPlanParams } from "@/hooks/plans/use-new-plan-action";
import { useCreatePlan, usePlan, useUpdatePlan } from "@/hooks/plans/use-plans";
import { pickChangedFields } from "@/lib/collections";
import { canCreatePlans, canEditPlan, listPlanDepartments } from "@/lib/plans/plan-rules";
import { useDirectory } from "@/providers/directory-provider";

export function NewPlanScreen({
  route,
}: StaticScreenProps<NewPlanParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const createPlan = useCreatePlan();
  const departments = listPlanDepartments(directory);
  const department = departments.find(
    ({ id }) => id === route.params?.departmentId || departments.length === 1,
  );

  async function submitForm(values: MaintenancePlanCreate): Promise<void> {
    const plan = await createPlan(values);
    navigation.dispatch(StackActions.replace("PlanDetail", { planId: plan.id }));
  }

  if (!canCreatePlans(directory)) return <NoAccessScreen title={t("plans.new")} />;
  if (departments.length === 0) {
    return (
      <Screen title={t("plans.new")}>
        <NoDepartmentsState />
      </Screen>
    );
  }
  return (
    <PlanForm
      title={t("plans.new")}
      defaultValues={{
        asset: "",
        category: "",
        description: "",
        departmentId: department?.id ?? "",
        intervalDays: "30",
        nextDue: z.iso.date().safeParse(route.params?.nextDue).data ?? "",
      }}
      onSubmit={submitForm}
    />
  );
}

function EditPlanForm({ plan }: { plan: MaintenancePlanRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updatePlan = useUpdatePlan(plan.id);
  // Only the user's changes are sent, so that an open form cannot undo an advance of nextDue.
  const [initialPlan] = useState<MaintenancePlanCreate>(plan);

  return (
    <PlanForm
      title={t("plans.edit")}
      defaultValues={{ ...initialPlan, intervalDays: String(initialPlan.intervalDays) }}
      onSubmit={(edited) =>
        updatePlan(pickChangedFields(initialPlan, edited)).then(navigation.goBack)
      }
    />
  );
}

export function EditPlanScreen({ route }: StaticScreenProps<{ planId: string }>): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const query = usePlan(route.params.planId);
  const title = t("plans.edit");
  return (
    <QueryScreen title={title} query={query}>
      {(plan) =>
        canEditPlan(plan, directory) ? (
          <EditPlanForm plan={plan} />
        ) : (
          <NoAccessScreen title={title} />
        )
      }
    </QueryScreen>
  );
}

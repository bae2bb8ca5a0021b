import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { MaintenancePlanRead } from "@/api/generated/api.schemas";
import { NoDepartmentsState } from "@/components/directory/no-departments-state";
import { PlanForm } from "@/components/plans/plan-form";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { useAssetLabel } from "@/hooks/assets/use-asset-labels";
import type { NewPlanParams } from "@/hooks/plans/use-new-plan-action";
import { useCreatePlan, usePlan, useUpdatePlan } from "@/hooks/plans/use-plans";
import { canCreateAssets, canEditAsset, listEditableDepartments } from "@/lib/assets/asset-rules";
import { pickChangedFields } from "@/lib/collections";
import { buildPlanFormValues, type PlanValues } from "@/lib/plans/plan-form";
import { useDirectory } from "@/providers/directory-provider";

export function NewPlanScreen({
  route,
}: StaticScreenProps<NewPlanParams | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const createPlan = useCreatePlan();
  const [planId] = useState(randomUUID);
  const asset = useAssetLabel(route.params?.assetId).data;
  const departments = listEditableDepartments(directory);
  const department = departments.find(
    ({ id }) => id === route.params?.departmentId || departments.length === 1,
  );

  async function submitForm(values: PlanValues): Promise<void> {
    const plan = await createPlan({ ...values, id: planId });
    navigation.dispatch(StackActions.replace("PlanDetail", { planId: plan.id }));
  }

  if (!canCreateAssets(directory)) return <NoAccessScreen title={t("plans.new")} />;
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
      key={asset?.id}
      defaultValues={{
        assetId: asset?.id ?? null,
        isCalibration: false,
        asset: asset?.name ?? "",
        category: asset?.category ?? "",
        description: "",
        departmentId: asset?.departmentId ?? department?.id ?? "",
        intervalUnit: "months",
        intervalCount: "1",
        leadDays: "0",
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
  const [initialPlan] = useState<PlanValues>(plan);

  return (
    <PlanForm
      title={t("plans.edit")}
      defaultValues={buildPlanFormValues(initialPlan)}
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
        canEditAsset(plan, directory) ? (
          <EditPlanForm plan={plan} />
        ) : (
          <NoAccessScreen title={title} />
        )
      }
    </QueryScreen>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MaintenancePlanCreate } from "@/api/generated/api.schemas";
import { FilterBar, FilterPill } from "@/components/ui/filter-pill";
import { FormDateTimeField, FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { buildNameOptions } from "@/hooks/directory/use-options";
import { useCategoryOptions } from "@/hooks/maintenance/use-category-options";
import { planFormSchema, type PlanFormValues } from "@/lib/plans/plan-form";
import { listPlanDepartments } from "@/lib/plans/plan-rules";
import { useDirectory } from "@/providers/directory-provider";

const COMMON_INTERVAL_DAYS = [7, 30, 90, 180, 365];

interface PlanFormProps {
  title: string;
  defaultValues: PlanFormValues;
  onSubmit: (plan: MaintenancePlanCreate) => Promise<unknown>;
}

export function PlanForm({ defaultValues, ...screenProps }: PlanFormProps): ReactElement {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const departmentOptions = buildNameOptions(listPlanDepartments(useDirectory()));
  const form = useForm({ resolver: zodResolver(planFormSchema), defaultValues });
  const { control } = form;
  const intervalDays = useWatch({ control, name: "intervalDays" });

  function setIntervalDays(dayCount: number): void {
    form.setValue("intervalDays", String(dayCount), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen {...screenProps} form={form} needsConnection>
      <FormTextField control={control} name="asset" label={t("maintenance.asset")} />
      <FormSelectField
        control={control}
        name="category"
        label={t("maintenance.category")}
        options={categoryOptions}
      />
      <FormSelectField
        control={control}
        name="departmentId"
        label={t("common.department")}
        options={departmentOptions}
      />
      <View className="gap-2.5">
        <FormTextField
          control={control}
          name="intervalDays"
          label={t("plans.interval")}
          inputMode="numeric"
        />
        <FilterBar>
          {COMMON_INTERVAL_DAYS.map((dayCount) => (
            <FilterPill
              key={dayCount}
              label={t("common.days", { count: dayCount })}
              isSelected={Number(intervalDays) === dayCount}
              onPress={() => setIntervalDays(dayCount)}
            />
          ))}
        </FilterBar>
      </View>
      <FormDateTimeField
        control={control}
        name="nextDue"
        mode="date"
        label={t("plans.nextDue")}
        hint={t("plans.nextDueHint")}
      />
      <FormTextField
        control={control}
        name="description"
        label={t("common.description")}
        placeholder={t("plans.descriptionPlaceholder")}
        multiline
      />
    </FormScreen>
  );
}

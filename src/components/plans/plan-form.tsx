import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, type UseFormReturn, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AssetPickerField } from "@/components/assets/asset-picker-field";
import { FilterBar, FilterPill } from "@/components/ui/filter-pill";
import {
  FormDateTimeField,
  FormSegmentedField,
  FormSelectField,
  FormTextField,
} from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { SwitchRow } from "@/components/ui/switch-row";
import { useHasAssets } from "@/hooks/assets/use-asset-labels";
import { buildNameOptions } from "@/hooks/directory/use-options";
import { useCategoryOptions } from "@/hooks/maintenance/use-category-options";
import { type AssetLabel, listEditableDepartments } from "@/lib/assets/asset-rules";
import { planFormSchema, type PlanFormValues, type PlanValues } from "@/lib/plans/plan-form";
import { useDirectory } from "@/providers/directory-provider";

const COMMON_INTERVALS = { months: [1, 3, 6, 12, 24], days: [7, 14, 30, 90] };
const CALIBRATION_INTERVAL_MONTHS = 12;
const AS_EDIT = { shouldDirty: true, shouldValidate: true };

interface FieldsProps {
  form: UseFormReturn<PlanFormValues, unknown, PlanValues>;
}

/** A plan is for a registered asset, which gives it its name and department, or for free text. */
function SubjectFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const hasRegister = useHasAssets();
  const categoryOptions = useCategoryOptions();
  const { control, setValue } = form;
  const { errors, dirtyFields, defaultValues } = useFormState({ control });
  const isNew = !defaultValues?.nextDue;
  const [assetId, departmentId, isCalibration] = useWatch({
    control,
    name: ["assetId", "departmentId", "isCalibration"],
  });

  function selectAsset(asset: AssetLabel | null): void {
    setValue("assetId", asset?.id ?? null, AS_EDIT);
    if (!asset) return setValue("isCalibration", false, AS_EDIT);
    setValue("asset", asset.name, AS_EDIT);
    setValue("category", asset.category, AS_EDIT);
    setValue("departmentId", asset.departmentId, AS_EDIT);
  }

  function toggleCalibration(value: boolean): void {
    setValue("isCalibration", value, AS_EDIT);
    if (value && isNew && !dirtyFields.intervalCount && !dirtyFields.intervalUnit) {
      setValue("intervalCount", String(CALIBRATION_INTERVAL_MONTHS), AS_EDIT);
    }
  }

  return (
    <>
      {(hasRegister || assetId) && (
        <AssetPickerField
          label={t("assets.optionalAsset")}
          value={assetId}
          departmentId={departmentId}
          error={errors.assetId?.message}
          onChange={selectAsset}
        />
      )}
      {assetId ? (
        <SwitchRow
          isPadded={false}
          title={t("assets.calibration.title")}
          description={t("plans.calibrationHint")}
          value={isCalibration}
          onChange={toggleCalibration}
        />
      ) : (
        <>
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
            options={buildNameOptions(listEditableDepartments(directory))}
          />
        </>
      )}
    </>
  );
}

function IntervalFields({ form: { control, setValue } }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const [unit, intervalCount] = useWatch({ control, name: ["intervalUnit", "intervalCount"] });

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="intervalCount"
          label={t("plans.interval")}
          inputMode="numeric"
          className="flex-1"
        />
        <FormSegmentedField
          control={control}
          name="intervalUnit"
          label={t("plans.unit")}
          className="flex-1"
          options={[
            { value: "months", label: t("plans.units.months") },
            { value: "days", label: t("plans.units.days") },
          ]}
        />
      </View>
      <FilterBar>
        {COMMON_INTERVALS[unit].map((count) => (
          <FilterPill
            key={count}
            label={t(unit === "days" ? "common.days" : "plans.months", { count })}
            isSelected={Number(intervalCount) === count}
            onPress={() => setValue("intervalCount", String(count), AS_EDIT)}
          />
        ))}
      </FilterBar>
    </View>
  );
}

interface PlanFormProps {
  title: string;
  defaultValues: PlanFormValues;
  onSubmit: (plan: PlanValues) => Promise<unknown>;
}

export function PlanForm({ defaultValues, ...screenProps }: PlanFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(planFormSchema), defaultValues });
  const { control } = form;

  return (
    <FormScreen {...screenProps} form={form} needsConnection>
      <SubjectFields form={form} />
      <IntervalFields form={form} />
      <FormDateTimeField control={control} name="nextDue" mode="date" label={t("plans.nextDue")} />
      <FormTextField
        control={control}
        name="leadDays"
        label={t("plans.leadDays")}
        hint={t("plans.leadDaysHint")}
        inputMode="numeric"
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

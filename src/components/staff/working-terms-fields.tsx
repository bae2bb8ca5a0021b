import type { ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormDateTimeField, FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { SectionHeader } from "@/components/ui/section-header";
import { useOptionalEmploymentTypeOptions } from "@/hooks/employment/use-employment-options";
import { DATED_FIELDS, type StaffFormValues } from "@/lib/staff/staff-form";
import { useDirectory } from "@/providers/directory-provider";

/** The employment fields of the profile form in the nearest FormProvider. */
export function WorkingTermsFields(): ReactElement {
  const { t } = useTranslation();
  const { facility } = useDirectory();
  const { control, setValue } = useFormContext<StaffFormValues>();
  const { defaultValues } = useFormState({ control });
  const datedValues = useWatch({ control, name: DATED_FIELDS });
  const typeOptions = useOptionalEmploymentTypeOptions();

  return (
    <>
      <SectionHeader title={t("staff.workingTerms")} />
      <FormSelectField
        control={control}
        name="employmentType"
        label={t("staff.employment.type")}
        options={typeOptions}
      />
      <FormTextField
        control={control}
        name="staffNumber"
        label={t("staff.employment.staffNumber")}
        autoCorrect={false}
      />
      <FormDateTimeField
        control={control}
        name="startDate"
        mode="date"
        label={t("staff.employment.startDate")}
        hint={t("staff.employment.startDateHint")}
        onClear={() => setValue("startDate", "", { shouldDirty: true })}
      />
      <FormTextField
        control={control}
        name="annualLeaveDays"
        label={t("staff.form.annualLeaveDays")}
        hint={t("staff.form.annualLeaveDaysHint")}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="weeklyHours"
        label={t("staff.weeklyHours")}
        hint={t("staff.form.weeklyHoursHint", { hours: facility.weeklyHours })}
        inputMode="numeric"
      />
      {DATED_FIELDS.some((field, index) => datedValues[index] !== defaultValues?.[field]) && (
        <FormDateTimeField
          control={control}
          name="effectiveDate"
          mode="date"
          label={t("staff.form.effectiveDate")}
          hint={t("staff.form.effectiveDateHint")}
          onClear={() => setValue("effectiveDate", "")}
        />
      )}
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { type Control, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { updateEmploymentRules } from "@/api/generated/api";
import type { EmploymentRules } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { FormSelectField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { SectionHeader } from "@/components/ui/section-header";
import { SelectField } from "@/components/ui/select-field";
import { showToast } from "@/components/ui/toast";
import {
  useCarryOverOptions,
  useEmploymentTypeOptions,
} from "@/hooks/employment/use-employment-options";
import { useToday } from "@/hooks/use-now";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { getYear } from "@/lib/dates/local-date";

interface CarryOverFieldsProps {
  control: Control<EmploymentRules>;
  name: "civilServant" | "worker";
}

function CarryOverFields({ control, name }: CarryOverFieldsProps): ReactElement {
  const { t } = useTranslation();
  const policyOptions = useCarryOverOptions();
  const currentYear = getYear(useToday());
  const { field, fieldState } = useController({ control, name });
  const { policy, fromYear } = field.value;

  return (
    <>
      <SelectField
        label={t(`staff.employment.carryOver.${name}`)}
        options={policyOptions}
        value={policy}
        // A new rule never reaches back into an earlier year.
        onChange={(value) =>
          value !== policy &&
          field.onChange({ policy: value, fromYear: Math.max(fromYear, currentYear) })
        }
      />
      {fromYear >= currentYear &&
        (policy !== "none" || fromYear > currentYear || fieldState.isDirty) && (
          <SelectField
            label={t(`staff.employment.fromYear.${name}`)}
            options={[currentYear, currentYear + 1].map((year) => ({
              value: year,
              label: t("staff.employment.yearOption", { previousYear: year - 1, year }),
            }))}
            value={fromYear}
            onChange={(year) => field.onChange({ policy, fromYear: year })}
          />
        )}
    </>
  );
}

export function EmploymentRulesForm({ rules }: { rules: EmploymentRules }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typeOptions = useEmploymentTypeOptions();
  const saveRules = useServerMutation(updateEmploymentRules, ["leave", "directory"]);
  const form = useForm({ defaultValues: rules });

  async function submitForm(values: EmploymentRules): Promise<void> {
    await saveRules(values);
    showToast({ message: t("staff.employment.rulesSaved") });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t("staff.employment.rules")}
      form={form}
      onSubmit={submitForm}
      needsConnection
    >
      <FormSelectField
        control={form.control}
        name="defaultType"
        label={t("staff.employment.defaultType")}
        hint={t("staff.employment.defaultTypeHint")}
        options={typeOptions}
      />
      <SectionHeader title={t("staff.employment.carryOver.title")} />
      <CarryOverFields control={form.control} name="civilServant" />
      <CarryOverFields control={form.control} name="worker" />
      <Banner tone="neutral" message={t("staff.employment.carryOver.openingHint")} />
    </FormScreen>
  );
}

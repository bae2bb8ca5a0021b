import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { EMAIL_INPUT_PROPS } from "@/components/ui/text-field";
import { useOptionalDepartmentOptions } from "@/hooks/directory/use-options";
import type { IdentityValues } from "@/lib/staff/staff-form";

interface IdentityFieldsProps {
  emailHint: string;
  departmentHint?: string;
}

/** The fields that the invite form and the profile form share. Render it in a FormProvider. */
export function IdentityFields({ emailHint, departmentHint }: IdentityFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<IdentityValues>();
  const departmentOptions = useOptionalDepartmentOptions();
  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        label={t("directory.fullName")}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="email"
        label={t("auth.email")}
        hint={emailHint}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="title"
        label={t("directory.jobTitle")}
        placeholder={t("directory.jobTitlePlaceholder")}
      />
      <FormSelectField
        control={control}
        name="departmentId"
        label={t("common.department")}
        hint={departmentHint}
        options={departmentOptions}
      />
    </>
  );
}

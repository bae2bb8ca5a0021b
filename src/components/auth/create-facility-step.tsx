import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { CarryOverPolicy, EmploymentType, LeaveCounting } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { AuthLayout } from "@/components/auth/auth-layout";
import { Button } from "@/components/ui/button";
import { FormSelectField, FormTextField } from "@/components/ui/form-fields";
import type { FacilityValues } from "@/hooks/auth/use-sign-in";
import { useLeaveCountingOptions } from "@/hooks/directory/use-options";
import {
  useCarryOverOptions,
  useEmploymentTypeOptions,
} from "@/hooks/employment/use-employment-options";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { createTextSchema } from "@/lib/validation";

interface CreateFacilityStepProps {
  onSubmit: (values: FacilityValues) => Promise<void>;
  onJoinInstead: () => void;
}

const schema = z.object({
  name: createTextSchema(API_LIMITS.FacilityCreate.name),
  adminFullName: createTextSchema(API_LIMITS.FacilityCreate.adminFullName),
  leaveCounting: z.enum(LeaveCounting),
  employmentType: z.enum(EmploymentType).optional(),
  civilServantCarryOver: z.enum(CarryOverPolicy).optional(),
  workerCarryOver: z.enum(CarryOverPolicy).optional(),
});

export function CreateFacilityStep({
  onSubmit,
  onJoinInstead,
}: CreateFacilityStepProps): ReactElement {
  const { t } = useTranslation();
  const leaveCountingOptions = useLeaveCountingOptions();
  const typeOptions = useEmploymentTypeOptions();
  const carryOverOptions = useCarryOverOptions();
  const form = useForm<FacilityValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: "",
      adminFullName: "",
      leaveCounting: "calendar_days",
      employmentType: "worker",
      civilServantCarryOver: "none",
      workerCarryOver: "none",
    },
  });
  const submit = useFormSubmit(form, onSubmit);

  return (
    <AuthLayout
      title={t("auth.createFacilityTitle")}
      message={t("auth.createFacilityMessage")}
      footer={
        <>
          <Button
            label={t("auth.createFacility")}
            isLoading={submit.isRunning}
            onPress={submit.runAction}
          />
          <Button label={t("auth.joinInstead")} variant="plain" onPress={onJoinInstead} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("auth.facilityName")}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="adminFullName"
        label={t("auth.yourName")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormSelectField
        control={form.control}
        name="leaveCounting"
        label={t("directory.leaveCounting.label")}
        options={leaveCountingOptions}
      />
      <FormSelectField
        control={form.control}
        name="employmentType"
        label={t("staff.employment.defaultType")}
        options={typeOptions}
      />
      {(["civilServant", "worker"] as const).map((type) => (
        <FormSelectField
          key={type}
          control={form.control}
          name={`${type}CarryOver`}
          label={t(`staff.employment.carryOver.${type}`)}
          options={carryOverOptions}
        />
      ))}
    </AuthLayout>
  );
}

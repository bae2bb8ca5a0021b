import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { convertToAppError } from "@/api/errors";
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
import { useBackButton } from "@/hooks/use-back-button";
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

/** Asks for the names and then for the rules, so that a small phone shows every question. */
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
  const [isNamed, setIsNamed] = useState(false);
  const submit = useFormSubmit(form, (values) =>
    onSubmit(values).catch((cause: unknown) => {
      // The server can reject only the typed names, whose fields are in the first step.
      if (convertToAppError(cause).params.field) setIsNamed(false);
      throw cause;
    }),
  );
  const confirmNames = form.handleSubmit(() => setIsNamed(true));
  const showNames = (): void => setIsNamed(false);
  useBackButton(isNamed, showNames);

  if (!isNamed) {
    return (
      <AuthLayout
        title={t("auth.createFacilityTitle")}
        message={t("auth.createFacilityMessage")}
        footer={
          <>
            <Button label={t("common.continue")} onPress={() => confirmNames()} />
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
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      title={t("staff.employment.setupTitle")}
      message={t("staff.employment.setupMessage")}
      footer={
        <View className="flex-row gap-3">
          <Button label={t("common.back")} variant="secondary" onPress={showNames} />
          <Button
            label={t("auth.createFacility")}
            className="flex-1"
            isLoading={submit.isRunning}
            onPress={submit.runAction}
          />
        </View>
      }
    >
      <View className="gap-2.5">
        <FormSelectField
          control={form.control}
          name="employmentType"
          label={t("staff.employment.defaultType")}
          options={typeOptions}
        />
        <FormSelectField
          control={form.control}
          name="leaveCounting"
          label={t("directory.leaveCounting.label")}
          options={leaveCountingOptions}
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
      </View>
    </AuthLayout>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FacilityUpdate } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { SectionHeader } from "@/components/ui/section-header";
import { showToast } from "@/components/ui/toast";
import { useLeaveCountingOptions } from "@/hooks/organization/use-options";
import { useSaveFacility } from "@/hooks/organization/use-organization-mutations";
import { useTimeZoneOptions } from "@/hooks/organization/use-time-zone-options";
import { facilityFormSchema, getFacilityFormValues } from "@/lib/organization/facility-form";
import { useDirectory } from "@/providers/directory-provider";

export function FacilitySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { facility, isAdmin } = useDirectory();
  const timeZoneOptions = useTimeZoneOptions();
  const leaveCountingOptions = useLeaveCountingOptions();
  const saveFacility = useSaveFacility();
  const form = useForm({
    resolver: zodResolver(facilityFormSchema),
    defaultValues: getFacilityFormValues(facility),
  });
  const title = t("organization.facility.title");

  async function submitForm(values: FacilityUpdate): Promise<void> {
    await saveFacility(values);
    showToast({ message: t("organization.facility.saved") });
    navigation.goBack();
  }

  if (!isAdmin) return <NoAccessScreen title={title} />;
  return (
    <FormScreen title={title} form={form} onSubmit={submitForm} needsConnection>
      <FormTextField
        control={form.control}
        name="name"
        label={t("auth.facilityName")}
        autoCapitalize="words"
      />
      <FormSelectField
        control={form.control}
        name="timeZone"
        label={t("organization.facility.timeZone")}
        hint={t("organization.facility.timeZoneHint")}
        options={timeZoneOptions}
      />
      <FormTextField
        control={form.control}
        name="currency"
        label={t("organization.facility.currency")}
        hint={t("organization.facility.currencyHint")}
        maxLength={API_LIMITS.FacilityUpdate.currency.maxLength}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SectionHeader title={t("organization.facility.rules")} />
      <FormSelectField
        control={form.control}
        name="leaveCounting"
        label={t("organization.leaveCounting.label")}
        hint={t("organization.facility.leaveCountingHint")}
        options={leaveCountingOptions}
      />
      <FormTextField
        control={form.control}
        name="minRestHours"
        label={t("organization.facility.minRestHours")}
        hint={t("organization.facility.minRestHoursHint")}
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="weeklyHours"
        label={t("staff.weeklyHours")}
        hint={t("organization.facility.weeklyHoursHint")}
        inputMode="numeric"
      />
    </FormScreen>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FacilityUpdate } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { ShareRosterRow } from "@/components/duty/share-roster-row";
import { Card } from "@/components/ui/card";
import { FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { SectionHeader } from "@/components/ui/section-header";
import { showToast } from "@/components/ui/toast";
import { useSaveFacility } from "@/hooks/directory/use-directory-mutations";
import { useLeaveCountingOptions } from "@/hooks/directory/use-options";
import { useTimeZoneOptions } from "@/hooks/directory/use-time-zone-options";
import { facilityFormSchema, getFacilityFormValues } from "@/lib/directory/facility-form";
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
  const title = t("directory.facility.title");

  async function submitForm(values: FacilityUpdate): Promise<void> {
    await saveFacility(values);
    showToast({ message: t("directory.facility.saved") });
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
        label={t("directory.facility.timeZone")}
        hint={t("directory.facility.timeZoneHint")}
        options={timeZoneOptions}
      />
      <FormTextField
        control={form.control}
        name="currency"
        label={t("directory.facility.currency")}
        hint={t("directory.facility.currencyHint")}
        maxLength={API_LIMITS.FacilityUpdate.currency.maxLength}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SectionHeader title={t("directory.facility.rules")} />
      <FormSelectField
        control={form.control}
        name="leaveCounting"
        label={t("directory.leaveCounting.label")}
        hint={t("directory.facility.leaveCountingHint")}
        options={leaveCountingOptions}
      />
      <FormTextField
        control={form.control}
        name="minRestHours"
        label={t("directory.facility.minRestHours")}
        hint={t("directory.facility.minRestHoursHint")}
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="weeklyHours"
        label={t("staff.weeklyHours")}
        hint={t("directory.facility.weeklyHoursHint")}
        inputMode="numeric"
      />
      <Card isPadded={false}>
        <ShareRosterRow />
      </Card>
    </FormScreen>
  );
}

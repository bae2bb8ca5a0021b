import { zodResolver } from "@hookform/resolvers/zod";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { saveRosterSettings } from "@/api/generated/api";
import type { RosterSettingsValues } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { createIntegerSchema } from "@/lib/validation";
import { getRosterSettingsQuery } from "@/offline/rosters/roster-queries";
import { useDirectory } from "@/providers/directory-provider";

const LIMITS = API_LIMITS.RosterSettingsValues;
const settingsSchema = z.object({
  dayOffRequestLimit: createIntegerSchema(LIMITS.dayOffRequestLimit),
  dayOffDeadlineDay: createIntegerSchema(LIMITS.dayOffDeadlineDay),
  maxHoursIn7Days: createIntegerSchema(LIMITS.maxHoursIn7Days),
});

function SettingsForm({
  departmentId,
  settings,
}: {
  departmentId: string;
  settings: RosterSettingsValues;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(settingsSchema),
    defaultValues: {
      dayOffRequestLimit: String(settings.dayOffRequestLimit),
      dayOffDeadlineDay: String(settings.dayOffDeadlineDay),
      maxHoursIn7Days: String(settings.maxHoursIn7Days),
    },
  });
  const saveSettings = useServerMutation(
    (values: RosterSettingsValues) => saveRosterSettings(departmentId, values),
    ["shifts"],
  );

  return (
    <FormScreen
      title={t("rosters.settings.title")}
      form={form}
      needsConnection
      onSubmit={(values) => saveSettings(values).then(navigation.goBack)}
    >
      {settingsSchema.keyof().options.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`rosters.settings.${name}.label`)}
          hint={t(`rosters.settings.${name}.hint`)}
          inputMode="numeric"
          maxLength={3}
        />
      ))}
    </FormScreen>
  );
}

export function RosterSettingsScreen({
  route,
}: StaticScreenProps<{ departmentId: string }>): ReactElement {
  const { t } = useTranslation();
  const { isManagerOf } = useDirectory();
  const { departmentId } = route.params;
  const query = useQuery({ ...getRosterSettingsQuery(departmentId), gcTime: 0 });
  const title = t("rosters.settings.title");
  if (!isManagerOf(departmentId)) return <NoAccessScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {(settings) => <SettingsForm departmentId={departmentId} settings={settings} />}
    </QueryScreen>
  );
}

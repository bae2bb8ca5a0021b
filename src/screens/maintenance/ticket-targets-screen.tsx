import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { setTicketTargets } from "@/api/generated/api";
import type { TicketTargets } from "@/api/generated/api.schemas";
import { UrgencyChip } from "@/components/maintenance/ticket-chips";
import { FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { Text } from "@/components/ui/text";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { buildTargetFormValues, targetFormSchema } from "@/lib/maintenance/target-form";
import { canSetTargets } from "@/lib/maintenance/ticket-rules";
import { ticketTargetsQuery } from "@/offline/maintenance/report-queries";
import { useDirectory } from "@/providers/directory-provider";

const URGENCIES = ["critical", "high", "normal", "low"] as const;

function TargetsForm({ targets }: { targets: TicketTargets }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveTargets = useServerMutation(setTicketTargets, ["plans"]);
  const form = useForm({
    resolver: zodResolver(targetFormSchema),
    defaultValues: buildTargetFormValues(targets),
  });

  return (
    <FormScreen
      title={t("maintenanceReport.targets.title")}
      form={form}
      onSubmit={(values) => saveTargets(values).then(navigation.goBack)}
      needsConnection
    >
      <Text color="content-secondary">{t("maintenanceReport.targets.hint")}</Text>
      {URGENCIES.map((urgency) => (
        <View key={urgency} className="gap-2">
          <View className="flex-row">
            <UrgencyChip urgency={urgency} />
          </View>
          <View className="flex-row gap-3">
            {(["responseMinutes", "repairHours"] as const).map((field) => (
              <FormTextField
                key={field}
                control={form.control}
                name={`${urgency}.${field}`}
                label={t(`maintenanceReport.targets.${field}`)}
                inputMode="numeric"
                className="flex-1"
              />
            ))}
          </View>
        </View>
      ))}
    </FormScreen>
  );
}

export function TicketTargetsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ ...ticketTargetsQuery, gcTime: 0 });
  const title = t("maintenanceReport.targets.title");

  if (!canSetTargets(useDirectory())) return <NoAccessScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {(targets) => <TargetsForm targets={targets} />}
    </QueryScreen>
  );
}

import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { exportCheckLog } from "@/api/generated/api";
import type { CheckLogEntry, TaskTemplateRead } from "@/api/generated/api.schemas";
import { LogTable } from "@/components/checks/log-table";
import { TemplateMenu } from "@/components/checks/template-menu";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { MonthNavigator } from "@/components/ui/month-navigator";
import { QueryScreen } from "@/components/ui/query-screen";
import { QueryState } from "@/components/ui/query-state";
import { Footer, Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import { useTemplateTexts } from "@/hooks/checks/use-template-texts";
import { useShareExport } from "@/hooks/files/use-file-sharing";
import { useToday } from "@/hooks/use-now";
import { useRefresh } from "@/hooks/use-refresh";
import { getMonthStart } from "@/lib/dates/local-date";
import { countFailingItems } from "@/lib/tasks/checklist";
import { joinDetails } from "@/lib/text";
import { getCheckLogQuery, getTemplateQuery } from "@/offline/checks/check-queries";
import { useDirectory } from "@/providers/directory-provider";
import { useSettingsStore } from "@/stores/settings-store";

function MonthLog({ entries }: { entries: CheckLogEntry[] }): ReactElement {
  const { t } = useTranslation();
  const doneCount = entries.filter(({ outcome }) => outcome === "done").length;
  const missedCount = entries.filter(({ outcome }) => outcome === "missed").length;
  const findingCount = entries.reduce((sum, entry) => sum + countFailingItems(entry), 0);

  if (entries.length === 0)
    return (
      <EmptyState
        icon="calendar"
        title={t("checks.emptyLogTitle")}
        message={t("checks.emptyLogMessage")}
      />
    );
  return (
    <>
      {doneCount + missedCount + findingCount > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <Chip
            tone="success"
            label={t("checks.doneCount", { count: doneCount, total: doneCount + missedCount })}
          />
          {missedCount > 0 && (
            <Chip tone="danger" label={t("checks.missedCount", { count: missedCount })} />
          )}
          {findingCount > 0 && (
            <Chip tone="danger" label={t("checks.findings", { count: findingCount })} />
          )}
        </View>
      )}
      <LogTable entries={entries} />
    </>
  );
}

function TemplateLog({ template }: { template: TaskTemplateRead }): ReactElement {
  const { t } = useTranslation();
  const { isManagerOf, getDepartment } = useDirectory();
  const { schedule, audience } = useTemplateTexts(template);
  const language = useSettingsStore((state) => state.language);
  const [month, setMonth] = useState(getMonthStart(useToday()));
  const log = useQuery({ ...getCheckLogQuery(template.id, month), staleTime: 0 });
  const refreshChecks = useRefresh("checks");
  const shareExport = useShareExport();
  const sharePdf = (): unknown =>
    shareExport.runAction(`${template.title} ${month.slice(0, 7)}.pdf`, (options) =>
      exportCheckLog(template.id, { month, language }, options),
    );

  return (
    <Screen
      title={t("checks.monthlyLog")}
      actions={isManagerOf(template.departmentId) && <TemplateMenu template={template} />}
    >
      <ScrollContent onRefresh={refreshChecks}>
        <Card className="gap-1">
          <Text role="heading" variant="heading">
            {template.title}
          </Text>
          <Text variant="caption" color="content-secondary">
            {joinDetails(getDepartment(template.departmentId)?.name, schedule, audience)}
          </Text>
          {template.isPaused && (
            <View className="mt-1 flex-row">
              <Chip icon="pause" tone="warning" label={t("checks.paused")} />
            </View>
          )}
        </Card>
        <MonthNavigator monthStart={month} onChange={setMonth} />
        <QueryState query={log}>{({ entries }) => <MonthLog entries={entries} />}</QueryState>
      </ScrollContent>
      <Footer>
        <Button
          label={t("checks.sharePdf")}
          icon="share"
          className="flex-1"
          isDisabled={!log.data?.entries.length}
          isLoading={shareExport.isRunning}
          onPress={sharePdf}
        />
      </Footer>
    </Screen>
  );
}

export function TemplateScreen({ route }: StaticScreenProps<{ templateId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getTemplateQuery(route.params.templateId));
  return (
    <QueryScreen title={t("checks.monthlyLog")} query={query}>
      {(template) => <TemplateLog template={template} />}
    </QueryScreen>
  );
}

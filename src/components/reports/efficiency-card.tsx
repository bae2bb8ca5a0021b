import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { EfficiencyReport } from "@/api/generated/api.schemas";
import { ReportCard } from "@/components/reports/report-card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { convertToDisplayUnit } from "@/lib/reports/report";

function MedianText({ seconds }: { seconds: number | null }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (seconds === null) return <Text variant="section">—</Text>;

  const { unit, value } = convertToDisplayUnit(seconds);
  return (
    <Text variant="section">{t(`reports.durations.${unit}`, { value: formatNumber(value) })}</Text>
  );
}

export function EfficiencyCard({ report }: { report: EfficiencyReport }): ReactElement {
  const { t } = useTranslation();
  const { taskCompletion, ticketResolution } = report;

  return (
    <ReportCard
      title={t("reports.efficiency.title")}
      description={t("reports.efficiency.description")}
    >
      <View className="-my-2">
        <ListRow
          icon="tasks"
          tone="lime"
          isPadded={false}
          title={t("reports.efficiency.task")}
          description={t("reports.taskCount", { count: taskCompletion.recordCount })}
          trailing={<MedianText seconds={taskCompletion.medianSeconds} />}
        />
        <ListRow
          icon="maintenance"
          tone="danger"
          isPadded={false}
          title={t("reports.efficiency.ticket")}
          description={t("reports.ticketCount", { count: ticketResolution.recordCount })}
          trailing={<MedianText seconds={ticketResolution.medianSeconds} />}
        />
      </View>
    </ReportCard>
  );
}

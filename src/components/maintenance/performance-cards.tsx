import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MaintenancePerformanceReport } from "@/api/generated/api.schemas";
import { BarList } from "@/components/reports/bar-list";
import { ReportCard } from "@/components/reports/report-card";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { computeRate } from "@/lib/reports/report";
import type { ReportScope } from "@/lib/reports/report-filter";
import { joinDetails } from "@/lib/text";

const MEASURES = ["response", "repair", "planned"] as const;

interface ReportProps {
  report: MaintenancePerformanceReport;
}

export function TargetsCard({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const title = t("maintenanceReport.onTime");
  return (
    <ReportCard title={title} description={t("maintenanceReport.onTimeDescription")}>
      <BarList
        title={title}
        emptyMessage={t("maintenanceReport.noTickets")}
        bars={MEASURES.filter((measure) => report[measure].total > 0).map((measure) => ({
          id: measure,
          label: t(`maintenanceReport.measures.${measure}`),
          value: formatPercent(computeRate(report[measure])),
          detail: t("maintenanceReport.fraction", { ...report[measure] }),
          ratio: computeRate(report[measure]) ?? 0,
        }))}
      />
    </ReportCard>
  );
}

export function CostliestAssetsCard({ report }: ReportProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();

  if (report.costliestAssets.length === 0) return null;
  return (
    <ReportCard
      title={t("maintenanceReport.costliest")}
      description={t("maintenanceReport.costliestDescription")}
    >
      <View className="-my-2">
        {report.costliestAssets.map(({ assetId, name, assetNumber, ticketCount, totalCost }) => (
          <ListRow
            key={assetId}
            isPadded={false}
            title={name}
            description={joinDetails(assetNumber, t("reports.ticketCount", { count: ticketCount }))}
            trailing={<Text variant="strong">{formatMoney(totalCost, 0)}</Text>}
            onPress={() => navigation.navigate("AssetDetail", { assetId })}
          />
        ))}
      </View>
    </ReportCard>
  );
}

/** Leads from the general reports to the maintenance report of the same period. */
export function MaintenanceReportLink({ scope }: { scope: ReportScope }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <ListRow
        icon="maintenance"
        tone="info"
        title={t("maintenanceReport.title")}
        description={t("maintenanceReport.description")}
        onPress={() => navigation.navigate("MaintenanceReport", scope)}
      />
    </Card>
  );
}

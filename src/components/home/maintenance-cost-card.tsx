import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { isMaintenanceManager } from "@/lib/assets/asset-rules";
import { getMonthStart } from "@/lib/dates/local-date";
import { getCostQuery } from "@/offline/maintenance/report-queries";
import { useDirectory } from "@/providers/directory-provider";

function FacilityCostRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const { data } = useQuery(getCostQuery({ startDate: getMonthStart(today), endDate: today }));
  return (
    <Card isPadded={false}>
      <ListRow
        icon="money"
        tone="lime"
        title={data ? formatMoney(data.cost.totalCost, 0) : t("maintenanceReport.title")}
        description={t("maintenanceReport.monthCost")}
        onPress={() => navigation.navigate("MaintenanceReport", { preset: "thisMonth" })}
      />
    </Card>
  );
}

/** A maintenance manager's cost is that of every department. */
export function MaintenanceCostCard(): ReactElement | null {
  return isMaintenanceManager(useDirectory()) ? <FacilityCostRow /> : null;
}

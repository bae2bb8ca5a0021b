import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { TicketList } from "@/hooks/maintenance/use-ticket-list";
import { useFormatters } from "@/hooks/use-formatters";
import { sumCosts } from "@/lib/maintenance/ticket-cost";

interface CostPeriodCardProps {
  startDate: string;
  endDate: string;
  tickets: TicketList;
  onClear: () => void;
}

/** Heads a list that is limited to a cost period, with the sum of its tickets. */
export function CostPeriodCard({
  startDate,
  endDate,
  tickets,
  onClear,
}: CostPeriodCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney } = useFormatters();
  const costs = tickets.data?.map(({ totalCost }) => totalCost) ?? [];

  return (
    <Card testID="cost-period" className="flex-row items-center gap-3">
      <IconTile icon="money" tone="lime" />
      <View className="flex-1">
        <Text variant="caption" color="content-secondary">
          {t("maintenance.costPeriod", { range: formatDateRange(startDate, endDate) })}
        </Text>
        <Text variant="heading">{tickets.isComplete ? formatMoney(sumCosts(costs)) : "—"}</Text>
      </View>
      <IconButton icon="close" label={t("common.clearFilters")} onPress={onClear} />
    </Card>
  );
}

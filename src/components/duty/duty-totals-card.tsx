import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { type DutyUnit, sumValues } from "@/lib/duty/duty-units";

export function DutyTotalsCard({ units }: { units: DutyUnit[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const totals = [
    ["onDuty", sumValues(units, ({ presentCount }) => presentCount)],
    ["shortUnits", units.filter(({ openSlotCount }) => openSlotCount > 0).length],
    ["openSlots", sumValues(units, ({ openSlotCount }) => openSlotCount)],
  ] as const;

  return (
    <Card isPadded={false} className="flex-row">
      {totals.map(([name, count], index) => (
        <Fragment key={name}>
          {index > 0 && <View className="my-2.5 w-px bg-outline" />}
          <View accessible className="flex-1 items-center px-1 py-2.5">
            <Text variant="title" color={index > 0 && count > 0 ? "warning" : "content"}>
              {formatNumber(count)}
            </Text>
            <Text variant="caption" color="content-secondary" className="text-center">
              {t(`duty.totals.${name}`)}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

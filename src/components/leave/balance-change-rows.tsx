import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LeaveBalance } from "@/api/generated/api.schemas";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { getYear } from "@/lib/dates/local-date";
import { getDaysInYear, type LeaveCharge } from "@/lib/leave/leave-charge";

function DayCount({ label, dayCount }: { label: string; dayCount: number }): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <View accessible className="flex-1 items-center">
      <Text variant="heading" color={dayCount < 0 ? "danger" : "content"}>
        {formatNumber(dayCount)}
      </Text>
      <Text variant="caption" color="content-secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}

interface BalanceChangeRowsProps {
  /** Annual leave that is not approved yet. */
  charge: LeaveCharge;
  balances: LeaveBalance[];
}

/** For each year that the leave touches: the balance, the charge and what would remain. */
export function BalanceChangeRows({ charge, balances }: BalanceChangeRowsProps): ReactElement[] {
  const { t } = useTranslation();
  return balances
    .filter(({ year }) => year === getYear(charge.startDate) || year === getYear(charge.endDate))
    .map(({ year, remainingDays }) => {
      const chargedDays = getDaysInYear(charge, year);
      return (
        <View key={year} testID="balance-change" className="-mx-3 flex-row gap-1">
          <DayCount label={t("leave.charge.balance", { year })} dayCount={remainingDays} />
          <View className="w-px bg-outline" />
          <DayCount label={t("leave.charge.requested")} dayCount={chargedDays} />
          <View className="w-px bg-outline" />
          <DayCount label={t("leave.charge.remaining")} dayCount={remainingDays - chargedDays} />
        </View>
      );
    });
}

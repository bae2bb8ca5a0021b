import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LeaveBalance } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { SelectPill } from "@/components/ui/filter-pill";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SectionQueryState } from "@/components/ui/section-query-state";
import { Text } from "@/components/ui/text";
import { useLeaveBalances } from "@/hooks/leave/use-leave";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { getYear } from "@/lib/dates/local-date";

const BALANCE_FIELDS = [
  "entitledDays",
  "carriedDays",
  "adjustedDays",
  "approvedDays",
  "pendingDays",
] as const;
const OPTIONAL_FIELDS: readonly string[] = ["carriedDays", "adjustedDays"];

function YearBalanceCard({ balances }: { balances: LeaveBalance[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [selectedYear, setSelectedYear] = useState(getYear(useToday()));
  const balance = balances.find(({ year }) => year === selectedYear) ?? balances.at(-1);
  if (!balance) return null;
  const totalDays = balance.remainingDays + balance.approvedDays;

  return (
    <Card testID="leave-balance" className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="label" color="content-secondary">
            {t("leave.balance.remainingDays")}
          </Text>
          <Text variant="display" color={balance.remainingDays < 0 ? "danger" : "content"}>
            {t("leave.days", { count: balance.remainingDays })}
          </Text>
        </View>
        <SelectPill
          title={t("leave.balance.year")}
          options={balances.map(({ year }) => ({ value: year, label: String(year) }))}
          value={balance.year}
          onChange={setSelectedYear}
        />
      </View>
      <ProgressBar
        ratio={totalDays > 0 ? balance.remainingDays / totalDays : 0}
        label={t("leave.balance.remainingDays")}
      />
      <View className="flex-row flex-wrap gap-3">
        {BALANCE_FIELDS.filter(
          (field) => balance[field] !== 0 || !OPTIONAL_FIELDS.includes(field),
        ).map((field) => (
          <View key={field} accessible className="min-w-[29%]">
            <Text variant="section">{formatNumber(balance[field])}</Text>
            <Text variant="caption" color="content-secondary">
              {t(`leave.balance.${field}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function LeaveBalanceCard({ staffId }: { staffId: string }): ReactElement {
  return (
    <SectionQueryState query={useLeaveBalances(staffId)}>
      {(balances) => <YearBalanceCard balances={balances} />}
    </SectionQueryState>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LeaveAdjustmentRead, LeaveBalance } from "@/api/generated/api.schemas";
import { Card, Divider } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { getLocalDate } from "@/lib/dates/time-zone";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface LedgerLineProps {
  label: string;
  detail?: string;
  days: number;
}

function LedgerLine({ label, detail, days }: LedgerLineProps): ReactElement {
  const { formatNumber } = useFormatters();
  const sign = days < 0 ? "−" : "+";
  return (
    <View accessible className="flex-row gap-3">
      <View className="flex-1">
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="caption" color="content-secondary">
            {detail}
          </Text>
        )}
      </View>
      <Text weight="medium">{days === 0 ? "0" : `${sign}${formatNumber(Math.abs(days))}`}</Text>
    </View>
  );
}

interface LedgerYearCardProps {
  balance: LeaveBalance;
  /** The year's manual adjustments. */
  adjustments: LeaveAdjustmentRead[];
}

export function LedgerYearCard({ balance, adjustments }: LedgerYearCardProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const { formatDate } = useFormatters();
  const getStaffName = useStaffName();
  const { year, entitledDays, carriedDays, approvedDays, pendingDays, remainingDays } = balance;
  const openingDeduction = adjustments.reduce((sum, { days }) => sum - days, balance.adjustedDays);

  return (
    <Card testID={`ledger-${year}`} className="gap-2.5">
      <Text role="heading" variant="section">
        {year}
      </Text>
      <LedgerLine label={t("leave.balance.entitledDays")} days={entitledDays} />
      {carriedDays !== 0 && (
        <LedgerLine label={t("leave.balance.carriedDays")} days={carriedDays} />
      )}
      {openingDeduction !== 0 && (
        <LedgerLine label={t("leave.ledger.takenBefore")} days={openingDeduction} />
      )}
      {adjustments.map(({ id, note, days, createdBy, createdAt }) => (
        <LedgerLine
          key={id}
          label={note || t("leave.balance.adjustedDays")}
          detail={joinDetails(
            getStaffName(createdBy),
            formatDate(getLocalDate(createdAt, timeZone)),
          )}
          days={days}
        />
      ))}
      <LedgerLine
        label={t("leave.ledger.used")}
        detail={
          pendingDays > 0
            ? t("leave.ledger.pending", { days: t("leave.days", { count: pendingDays }) })
            : undefined
        }
        days={-approvedDays}
      />
      <Divider />
      <View accessible className="flex-row items-center justify-between gap-3">
        <Text variant="strong">{t("leave.ledger.left")}</Text>
        <Text variant="heading" color={remainingDays < 0 ? "danger" : "content"}>
          {t("leave.days", { count: remainingDays })}
        </Text>
      </View>
    </Card>
  );
}

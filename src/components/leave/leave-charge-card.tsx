import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type {
  LeaveHoliday,
  LeaveOfflineSet,
  LeaveRequestCreate,
} from "@/api/generated/api.schemas";
import { BalanceChangeRows } from "@/components/leave/balance-change-rows";
import { Card, Divider } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { LEAVE_TYPE_STYLES } from "@/constants/leave";
import { useFormatters } from "@/hooks/use-formatters";
import { calculateCharge, getCalendarOfType, getTotalDays } from "@/lib/leave/leave-charge";
import { includesDate } from "@/lib/leave/leave-rules";
import { joinDetails } from "@/lib/text";
import { useSettingsStore } from "@/stores/settings-store";

function HolidayList({ holidays }: { holidays: LeaveHoliday[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isTurkish = useSettingsStore((state) => state.language === "tr");
  return (
    <View className="gap-0.5">
      <Text variant="label">{t("leave.charge.holidays")}</Text>
      {holidays.map(({ date, turkishName, englishName }) => (
        <Text key={date} variant="caption" color="content-secondary">
          {joinDetails(formatDate(date, "d MMM"), isTurkish ? turkishName : englishName)}
        </Text>
      ))}
    </View>
  );
}

interface LeaveChargeCardProps {
  /** Its period must be valid. */
  request: LeaveRequestCreate;
  ownLeave: LeaveOfflineSet;
}

/** What a request would cost, before it is sent. */
export function LeaveChargeCard({ request, ownLeave }: LeaveChargeCardProps): ReactElement {
  const { t } = useTranslation();
  const { balances } = ownLeave;
  const calendar = getCalendarOfType(ownLeave.calendar, request.type);
  const charge = calculateCharge(request, calendar);
  const holidays = calendar.holidays.filter(({ date }) => includesDate(request, date));

  return (
    <Card className="gap-3">
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconTile {...LEAVE_TYPE_STYLES[request.type]} />
        <View className="flex-1">
          <Text variant="section">{t("leave.days", { count: getTotalDays(charge) })}</Text>
          <Text variant="caption" color="content-secondary">
            {t(`leave.charge.counting.${calendar.counting}`)}
          </Text>
        </View>
      </View>
      <Divider />
      {request.type === "annual" ? (
        <BalanceChangeRows charge={charge} balances={balances} />
      ) : (
        <Text variant="caption" color="content-secondary">
          {t("leave.charge.notAnnual")}
        </Text>
      )}
      {holidays.length > 0 && (
        <>
          <Divider />
          <HolidayList holidays={holidays} />
        </>
      )}
    </Card>
  );
}

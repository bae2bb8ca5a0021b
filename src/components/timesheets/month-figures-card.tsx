import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { StaffMonthRead } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { Card, Divider } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { FigureRow } from "@/components/ui/figure-row";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";

const DETAILS = [
  { field: "nightHours", icon: "moon", tone: "violet" },
  { field: "weekendHours", icon: "calendar", tone: "info" },
  { field: "holidayHours", icon: "star", tone: "warning" },
  { field: "leaveDays", icon: "leave", tone: "success" },
  { field: "absentDays", icon: "calendarBusy", tone: "danger" },
] as const;

export function MonthFiguresCard({ month }: { month: StaffMonthRead }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { monthHours, employmentType, firstCountedDate } = month;

  if (!monthHours || !employmentType)
    return <Banner tone="neutral" icon="lock" message={t("timesheets.hours.guest")} />;
  return (
    <Card isPadded={false}>
      <FigureRow
        figures={[
          { label: t("timesheets.hours.required"), value: monthHours.required },
          { label: t("timesheets.hours.worked"), value: monthHours.worked },
          {
            label: t("timesheets.hours.excess"),
            value: monthHours.excess,
            color: monthHours.excess > 0 ? "warning" : "content-secondary",
          },
        ]}
      />
      <Divider />
      <View className="flex-row flex-wrap gap-2 px-4 py-3">
        {DETAILS.filter(({ field }) => month[field] > 0).map(({ field, ...style }) => (
          <Chip
            key={field}
            {...style}
            label={t(`timesheets.hours.${field}`, { value: formatNumber(month[field], 2) })}
          />
        ))}
        {firstCountedDate && (
          <Text variant="caption" className="w-full">
            {t("timesheets.hours.firstCountedDate", { date: formatDate(firstCountedDate) })}
          </Text>
        )}
        <Text variant="caption" color="content-secondary" className="w-full">
          {t(`timesheets.hours.rules.${employmentType}`)}
        </Text>
      </View>
    </Card>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DepartmentSwitch, type ShiftViewProps } from "@/components/shifts/shift-view-controls";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { WEEK_STATUS_TONES } from "@/constants/shifts";
import { MAX_FIXED_FONT_SCALE } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { addLocalMonths, getYear } from "@/lib/dates/local-date";
import { getMonthStatus, type RosterMonth } from "@/lib/rosters/month";

/** The month replaces the tab's title, which leaves the grid one more row of people. */
export function MonthTitle({
  month,
  ...viewProps
}: ShiftViewProps & { month: RosterMonth | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { monthStart } = viewProps.params;
  const isCurrentYear = getYear(monthStart) === getYear(useToday());
  const status = month && getMonthStatus(month);

  return (
    <View className="min-h-[50px] flex-1 justify-center">
      <Text
        role="heading"
        aria-live="polite"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {formatDate(monthStart, isCurrentYear ? "LLLL" : "LLL yyyy")}
      </Text>
      <View className="flex-row items-center gap-2">
        {status && (
          <Text
            variant="label"
            color={WEEK_STATUS_TONES[status]}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {t(`shifts.statuses.${status}`)}
          </Text>
        )}
        <View className="shrink">
          <DepartmentSwitch {...viewProps} />
        </View>
      </View>
    </View>
  );
}

export function MonthArrows({ params, onChange }: ShiftViewProps): ReactElement {
  const { t } = useTranslation();
  const addMonths = (count: number): void =>
    onChange({ monthStart: addLocalMonths(params.monthStart, count) });

  return (
    <View className="-mx-2.5 flex-row">
      <IconButton
        icon="back"
        variant="plain"
        label={t("common.previousMonth")}
        onPress={() => addMonths(-1)}
      />
      <IconButton
        icon="chevronRight"
        variant="plain"
        label={t("common.nextMonth")}
        onPress={() => addMonths(1)}
      />
    </View>
  );
}

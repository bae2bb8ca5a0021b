/** The rows of the month grid that stay above and below the people. */
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { RosterHoliday } from "@/api/generated/api.schemas";
import type { RowSettings } from "@/components/rosters/grid-row";
import { PinnedColumn } from "@/components/rosters/pinned-column";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import type { ShiftCoverage } from "@/lib/rosters/grid";
import { isInMonth } from "@/lib/rosters/month";
import { isWeekend } from "@/lib/shifts/periods";
import { joinDetails } from "@/lib/text";

interface EdgeProps {
  settings: RowSettings;
  onPressDay: (date: string) => void;
}

interface DateRowProps extends EdgeProps {
  holidays: RosterHoliday[];
  personCount: number;
  onPressLegend: () => void;
}

export function DateRow({
  settings: { dates, monthStart, layout, scrollX },
  holidays,
  personCount,
  onPressDay,
  onPressLegend,
}: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const peopleText = t("rosters.grid.people", { count: personCount });

  return (
    <View className="flex-row" style={{ height: layout.rowHeight }}>
      <PinnedColumn width={layout.nameWidth} scrollX={scrollX}>
        <Pressable
          role="button"
          aria-label={joinDetails(t("rosters.legend.title"), peopleText)}
          onPress={() => onPressLegend()}
          className="flex-1 flex-row items-center gap-1.5 ps-3 active:opacity-60"
        >
          <Text variant="small" weight="regular" color="content-secondary" className="shrink">
            {peopleText}
          </Text>
          <Icon name="info" size={16} color="content-secondary" />
        </Pressable>
      </PinnedColumn>
      {dates.map((date) => {
        const isHoliday = holidays.some((holiday) => holiday.date === date);
        const plainColor = isHoliday || isWeekend(date) ? "danger" : "content-secondary";
        const color = date === today ? "on-brand" : plainColor;
        const background = (date === today && "bg-brand") || (isHoliday && "bg-danger-tint") || "";
        return (
          <Pressable
            key={date}
            role="button"
            aria-label={joinDetails(
              formatDate(date, "d MMMM EEEE"),
              isHoliday && t("rosters.holiday"),
            )}
            onPress={() => onPressDay(date)}
            className="px-0.5 py-1 active:opacity-60"
            style={{ width: layout.cellWidth }}
          >
            <View className={`flex-1 items-center justify-center rounded-lg ${background}`}>
              <Text variant="tiny" weight="regular" color={color} maxFontSizeMultiplier={1.3}>
                {formatDate(date, isInMonth(date, monthStart) ? "EEEEEE" : "MMM")}
              </Text>
              <Text variant="small" weight="bold" color={color}>
                {Number(date.slice(8))}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

function CoverageMark({
  openCount,
  lacksQualification,
}: {
  openCount: number;
  lacksQualification: boolean;
}): ReactElement {
  if (openCount === 0) {
    return lacksQualification ? (
      <Icon name="error" size={16} color="warning" />
    ) : (
      <Icon name="check" size={16} color="success" />
    );
  }
  return (
    <View className="items-center self-stretch rounded-lg bg-warning-tint py-1">
      <Text variant="small" weight="bold" color="warning">
        {openCount}
      </Text>
    </View>
  );
}

export function CoverageRow({
  settings: { dates, layout, scrollX },
  coverageByDate,
  onPressDay,
}: EdgeProps & { coverageByDate: Map<string, ShiftCoverage[]> }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <View className="flex-row border-t border-outline" style={{ height: layout.rowHeight - 6 }}>
      <PinnedColumn width={layout.nameWidth} scrollX={scrollX}>
        <Text variant="small" className="ps-3">
          {t("rosters.grid.openSlots")}
        </Text>
      </PinnedColumn>
      {dates.map((date) => {
        const coverage = coverageByDate.get(date) ?? [];
        const openCount = coverage.reduce((sum, entry) => sum + entry.openCount, 0);
        const lacksQualification = coverage.some((entry) => entry.missingQualifications.length > 0);
        return (
          <Pressable
            key={date}
            role="button"
            aria-label={joinDetails(
              formatDate(date, "d MMM"),
              t("autofill.vacancies", { count: openCount }),
              lacksQualification && t("rosters.grid.lacksQualification"),
            )}
            onPress={() => onPressDay(date)}
            className="items-center justify-center px-0.5 active:opacity-60"
            style={{ width: layout.cellWidth }}
          >
            {coverage.length > 0 && (
              <CoverageMark openCount={openCount} lacksQualification={lacksQualification} />
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

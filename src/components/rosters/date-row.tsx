import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { RosterHoliday } from "@/api/generated/api.schemas";
import type { RowSettings } from "@/components/rosters/grid-row";
import { PinnedColumn } from "@/components/rosters/pinned-column";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import type { ShiftCoverage } from "@/lib/rosters/grid";
import { isInMonth } from "@/lib/rosters/month";
import { isWeekend } from "@/lib/shifts/periods";
import { joinDetails } from "@/lib/text";

const MIN_WEEKDAY_WIDTH = 36;

interface DateRowProps {
  settings: RowSettings;
  holidays: RosterHoliday[];
  /** Undefined for a reader who cannot know who is on leave. */
  coverageByDate: Map<string, ShiftCoverage[]> | undefined;
  onPressDay: (date: string) => void;
  onPressLegend: () => void;
  onToggleOverview: () => void;
}

interface DateCellProps {
  date: string;
  settings: RowSettings;
  isHoliday: boolean;
  coverage: ShiftCoverage[];
  hidesCoverage: boolean;
  onPress: () => void;
}

interface CoverageMarkProps {
  openCount: number;
  lacksQualification: boolean;
  isOverview: boolean;
}

export function CoverageMark({
  openCount,
  lacksQualification,
  isOverview,
}: CoverageMarkProps): ReactElement {
  if (openCount === 0) {
    return lacksQualification ? (
      <Icon name="error" size={14} color="warning" />
    ) : (
      <Icon name="check" size={14} color="success" />
    );
  }
  return (
    <View className="items-center self-stretch rounded-md bg-warning-tint">
      <Text variant="tiny" weight="bold" color="warning" maxFontSizeMultiplier={1.1}>
        {isOverview ? openCount : `−${openCount}`}
      </Text>
    </View>
  );
}

function DateCell({
  date,
  settings,
  isHoliday,
  coverage,
  hidesCoverage,
  onPress,
}: DateCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isToday = date === useToday();
  const { cellWidth, isOverview } = settings.layout;
  const openCount = coverage.reduce((sum, entry) => sum + entry.openCount, 0);
  const lacksQualification = coverage.some((entry) => entry.missingQualifications.length > 0);
  const plainColor = isHoliday || isWeekend(date) ? "danger" : "content-secondary";
  const color = isToday ? "on-brand" : plainColor;
  const background = (isToday && "bg-brand") || (isHoliday && "bg-danger-tint") || "";

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        formatDate(date, "d MMMM EEEE"),
        isHoliday && t("rosters.holiday"),
        coverage.length > 0 && t("autofill.vacancies", { count: openCount }),
        lacksQualification && t("rosters.grid.lacksQualification"),
      )}
      onPress={() => onPress()}
      className="justify-center gap-0.5 px-px active:opacity-60"
      style={{ width: cellWidth }}
    >
      <View
        className={`flex-row items-center justify-center gap-0.5 rounded-md py-px ${background}`}
      >
        {cellWidth >= MIN_WEEKDAY_WIDTH && (
          <Text variant="tiny" weight="regular" color={color} maxFontSizeMultiplier={1.1}>
            {formatDate(date, isInMonth(date, settings.monthStart) ? "EEEEEE" : "MMM")}
          </Text>
        )}
        <Text
          variant={isOverview ? "tiny" : "small"}
          weight="bold"
          color={color}
          maxFontSizeMultiplier={isOverview ? 1.1 : 1.3}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      {!hidesCoverage && (
        <View className="h-4 items-center justify-center px-px">
          {coverage.length > 0 && (
            <CoverageMark
              openCount={openCount}
              lacksQualification={lacksQualification}
              isOverview={isOverview}
            />
          )}
        </View>
      )}
    </Pressable>
  );
}

/** The row that stays above the people: each date, with the people that it still needs. */
export function DateRow({
  settings,
  holidays,
  coverageByDate,
  onPressDay,
  onPressLegend,
  onToggleOverview,
}: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const { dates, layout, scrollX } = settings;

  return (
    <View className="flex-row" style={{ height: layout.headerHeight }}>
      <PinnedColumn width={layout.nameWidth} scrollX={scrollX}>
        <View className="flex-row">
          <IconButton
            icon={layout.isOverview ? "zoomIn" : "zoomOut"}
            variant="plain"
            label={t(layout.isOverview ? "rosters.grid.zoomIn" : "rosters.grid.zoomOut")}
            onPress={onToggleOverview}
          />
          <Pressable
            role="button"
            aria-label={t("rosters.legend.title")}
            onPress={() => onPressLegend()}
            className="size-11 items-center justify-center active:opacity-60"
          >
            <Icon name="info" size={18} color="content-secondary" />
          </Pressable>
        </View>
      </PinnedColumn>
      {dates.map((date) => (
        <DateCell
          key={date}
          date={date}
          settings={settings}
          isHoliday={holidays.some((holiday) => holiday.date === date)}
          coverage={coverageByDate?.get(date) ?? []}
          hidesCoverage={!coverageByDate}
          onPress={() => onPressDay(date)}
        />
      ))}
    </View>
  );
}

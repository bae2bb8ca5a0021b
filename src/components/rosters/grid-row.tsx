import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { RestrictionKind } from "@/api/generated/api.schemas";
import { Cell } from "@/components/rosters/grid-cell";
import { PinnedColumn } from "@/components/rosters/pinned-column";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { useCellDescription } from "@/hooks/rosters/use-cell-description";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import {
  buildCells,
  getPersonTotals,
  getRowSignature,
  type GridCell,
  type GridPerson,
} from "@/lib/rosters/grid";
import type { MonthGridLayout } from "@/lib/rosters/grid-layout";
import { joinDetails } from "@/lib/text";

/** What every row of one grid shares. It keeps its identity while the shifts change. */
export interface RowSettings {
  monthStart: string;
  dates: string[];
  weekStarts: Set<string>;
  layout: MonthGridLayout;
  scrollX: SharedValue<number>;
  showsStartTime: boolean;
  onPressCell: (staffId: string, date: string) => void;
  onPressPerson: (staffId: string) => void;
}

interface RowProps {
  row: GridPerson;
  settings: RowSettings;
}

function DutyCount({ icon, count }: { icon: IconName; count: number }): ReactElement {
  return (
    <View className="flex-row items-center">
      <Icon name={icon} size={10} color="content-secondary" />
      <Text variant="tiny" weight="regular" color="content-secondary" maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
    </View>
  );
}

function PersonCell({ row, settings }: RowProps): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const { formatBalance, formatHours, formatSignedNumber } = useShiftFormatters();
  const { formatNumber } = useFormatters();
  const { isOverview } = settings.layout;
  const { staffId, ranges } = row.schedule;
  const { hours, balance, nightCount, weekendCount } = getPersonTotals(row, settings.monthStart);
  const hoursText = balance === null ? formatHours(hours) : formatBalance(balance);
  const isRestricted = ranges.some(({ kind }) => kind in RestrictionKind);

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        getStaffName(staffId),
        hoursText,
        t("shifts.workload.nights", { count: nightCount }),
        t("shifts.workload.weekends", { count: weekendCount }),
        isRestricted && t("shifts.conflicts.restriction"),
      )}
      onPress={() => settings.onPressPerson(staffId)}
      className="flex-1 justify-center pe-0.5 ps-2 active:opacity-60"
    >
      <View className="flex-row items-center gap-0.5">
        <Text
          variant={isOverview ? "tiny" : "small"}
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          className="shrink"
        >
          {getStaffName(staffId)}
        </Text>
        {isRestricted && <Icon name="lock" size={10} color="content-secondary" />}
      </View>
      {!isOverview && (
        <View className="flex-row items-center gap-1">
          <Text
            variant="tiny"
            weight="regular"
            color="content-secondary"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
          >
            {balance === null ? formatNumber(hours) : formatSignedNumber(balance)}
          </Text>
          <DutyCount icon="moon" count={nightCount} />
          <DutyCount icon="calendar" count={weekendCount} />
        </View>
      )}
    </Pressable>
  );
}

function Row({ row, settings }: RowProps): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const { formatDate } = useFormatters();
  const { formatTimeRange } = useShiftFormatters();
  const { listNotes, describeConflict } = useCellDescription();
  const { layout, dates, weekStarts, scrollX, showsStartTime, onPressCell } = settings;
  const { staffId, timeZone } = row.schedule;

  function describeCell(cell: GridCell): string {
    return joinDetails(
      getStaffName(staffId),
      formatDate(cell.date, "d MMM"),
      ...cell.shifts.map(formatTimeRange),
      cell.isLeader && t("shifts.roles.leader"),
      ...listNotes(cell),
      ...cell.conflicts.map(describeConflict),
    );
  }

  return (
    <View
      testID="roster-row"
      className="flex-row border-t border-outline"
      style={{ height: layout.rowHeight }}
    >
      <PinnedColumn width={layout.nameWidth} scrollX={scrollX}>
        <PersonCell row={row} settings={settings} />
      </PinnedColumn>
      {buildCells(row, dates).map((cell) => (
        <Cell
          key={cell.date}
          cell={cell}
          label={describeCell(cell)}
          layout={layout}
          isWeekStart={weekStarts.has(cell.date)}
          timeZone={timeZone}
          showsStartTime={showsStartTime}
          onPress={() => onPressCell(staffId, cell.date)}
        />
      ))}
    </View>
  );
}

/** An edit replaces the shift objects of a whole week, but changes the rows of few people. */
export const GridRow = memo(
  Row,
  (previous, next) =>
    previous.settings === next.settings &&
    getRowSignature(previous.row) === getRowSignature(next.row),
);

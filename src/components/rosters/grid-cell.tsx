import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import {
  CATEGORY_COLORS,
  type CellColors,
  EMPTY_COLORS,
  getTimeOffColors,
} from "@/constants/rosters";
import { useFormatters } from "@/hooks/use-formatters";
import type { GridCell } from "@/lib/rosters/grid";
import type { MonthGridLayout } from "@/lib/rosters/grid-layout";
import { getDurationHours, getShiftTimes } from "@/lib/shifts/periods";
import { getShiftCategory } from "@/lib/shifts/week-grid";
import { useThemeColors } from "@/providers/theme-provider";

interface CellProps {
  cell: GridCell;
  label: string;
  layout: MonthGridLayout;
  isWeekStart: boolean;
  timeZone: string;
  /** Set if shifts of equal length would otherwise differ only by colour. */
  showsStartTime: boolean;
  onPress: () => void;
}

const OVERVIEW_TEXT_STYLE = { fontSize: 10, lineHeight: 13, letterSpacing: -0.5 };

function getCellColors({ shifts: [shift], timeOff }: GridCell, timeZone: string): CellColors {
  if (shift) return CATEGORY_COLORS[getShiftCategory(shift, timeZone)];
  if (!timeOff || timeOff.isPending) return EMPTY_COLORS;
  return getTimeOffColors(timeOff.leaveType);
}

export function Cell({
  cell,
  label,
  layout: { cellWidth, isOverview },
  isWeekStart,
  timeZone,
  showsStartTime,
  onPress,
}: CellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { formatNumber } = useFormatters();
  const { shifts, externalShifts, timeOff, conflicts } = cell;
  const [shift] = shifts;
  const { background, text: textColor } = getCellColors(cell, timeZone);
  const isOutlined = !shift && (timeOff ? timeOff.isPending : externalShifts.length > 0);
  const startTime = shift && showsStartTime && getShiftTimes(shift, timeZone).startTime;

  function getText(): string | undefined {
    if (startTime && isOverview) return startTime.slice(0, 2);
    if (shift) return formatNumber(getDurationHours(...shifts));
    if (timeOff) return t(`rosters.grid.codes.${timeOff.leaveType ?? "absence"}`);
    if (externalShifts.length > 0) return formatNumber(getDurationHours(...externalShifts));
    return cell.isNotRostered ? "–" : undefined;
  }
  const text = getText();

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`border-outline active:opacity-60 ${isOverview ? "p-px" : "p-[3px]"} ${isWeekStart || !isOverview ? "border-s" : ""}`}
      style={{ width: cellWidth }}
    >
      <View
        className={`flex-1 items-center justify-center ${isOverview ? "rounded" : "rounded-lg"}`}
        style={{
          backgroundColor: colors[background],
          borderColor: colors[conflicts.length > 0 ? "danger" : "outline-strong"],
          borderWidth: conflicts.length > 0 || isOutlined ? 1.5 : 0,
          borderStyle: isOutlined ? "dashed" : "solid",
        }}
      >
        {text && (
          <Text
            variant="label"
            weight="bold"
            color={textColor}
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={isOverview ? 1.1 : 1.3}
            style={isOverview && OVERVIEW_TEXT_STYLE}
          >
            {text}
          </Text>
        )}
        {startTime && !isOverview && (
          <Text
            variant="tiny"
            color={textColor}
            maxFontSizeMultiplier={1.1}
            style={{ fontSize: 10, lineHeight: 12 }}
          >
            {startTime}
          </Text>
        )}
        {!text && cell.hasDayOffRequest && (
          <Icon name="heart" size={isOverview ? 11 : 14} color="content-secondary" />
        )}
        {cell.isLeader && !isOverview && (
          <View className="absolute start-px top-px">
            <Icon name="star" size={9} color={textColor} />
          </View>
        )}
      </View>
      {conflicts.length > 0 && (
        <View className="absolute end-0 top-0 rounded-full bg-surface-raised">
          <Icon name="error" size={isOverview ? 8 : 14} color="danger" />
        </View>
      )}
    </Pressable>
  );
}

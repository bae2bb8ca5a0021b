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
import { getDurationHours, getShiftTimes } from "@/lib/shifts/periods";
import { getShiftCategory } from "@/lib/shifts/week-grid";
import { useThemeColors } from "@/providers/theme-provider";

interface CellProps {
  cell: GridCell;
  label: string;
  width: number;
  timeZone: string;
  /** Set if shifts of equal length would otherwise differ only by colour. */
  showsStartTime: boolean;
  onPress: () => void;
}

function getCellColors({ shifts: [shift], timeOff }: GridCell, timeZone: string): CellColors {
  if (shift) return CATEGORY_COLORS[getShiftCategory(shift, timeZone)];
  if (!timeOff || timeOff.isPending) return EMPTY_COLORS;
  return getTimeOffColors(timeOff.leaveType);
}

export function Cell({
  cell,
  label,
  width,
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

  function getText(): string | undefined {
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
      className="px-0.5 py-1 active:opacity-60"
      style={{ width }}
    >
      <View
        className="flex-1 items-center justify-center rounded-lg"
        style={{
          backgroundColor: colors[background],
          borderColor: colors[conflicts.length > 0 ? "danger" : "outline-strong"],
          borderWidth: (conflicts.length > 0 && 2) || (isOutlined && 1) || 0,
          borderStyle: isOutlined ? "dashed" : "solid",
        }}
      >
        {text && (
          <Text variant="small" weight="bold" color={textColor} numberOfLines={1}>
            {text}
          </Text>
        )}
        {shift && showsStartTime && (
          <Text
            variant="tiny"
            color={textColor}
            maxFontSizeMultiplier={1.1}
            style={{ fontSize: 9, lineHeight: 11 }}
          >
            {getShiftTimes(shift, timeZone).startTime}
          </Text>
        )}
        {!text && cell.hasDayOffRequest && (
          <Icon name="heart" size={14} color="content-secondary" />
        )}
        {cell.isLeader && (
          <View className="absolute start-px top-px">
            <Icon name="star" size={9} color={textColor} />
          </View>
        )}
      </View>
      {conflicts.length > 0 && (
        <View className="absolute end-0 top-0 rounded-full bg-surface-raised">
          <Icon name="error" size={14} color="danger" />
        </View>
      )}
    </Pressable>
  );
}

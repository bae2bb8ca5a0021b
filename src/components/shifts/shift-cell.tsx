import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { ShiftRead } from "@/api/generated/api.schemas";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SHIFT_MARK_TONES } from "@/constants/shifts";
import type { ColorToken } from "@/constants/theme";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import type { ShiftSelection } from "@/hooks/shifts/use-shift-selection";
import { useStaffName } from "@/hooks/use-staff-name";
import { getMaxNameCount, type GridLayout } from "@/lib/shifts/grid-layout";
import { abbreviateSurname } from "@/lib/shifts/shift-formatters";
import type { ShiftMark } from "@/lib/shifts/week-grid";
import { joinDetails } from "@/lib/text";
import { useThemeColors } from "@/providers/theme-provider";

interface ShiftCellProps {
  shift: ShiftRead;
  height: number;
  marks: ShiftMark[];
  isPending: boolean;
  layout: GridLayout;
  selection?: ShiftSelection;
  onPressShift?: (shiftId: string) => void;
}

/** The leader is first, in bold. */
function MemberNames({ shift, layout }: Pick<ShiftCellProps, "shift" | "layout">): ReactElement {
  const getStaffName = useStaffName();
  const { assignments } = shift;
  const maxCount = getMaxNameCount(layout);
  // The count of hidden people takes the last position.
  const members = assignments.slice(0, assignments.length > maxCount ? maxCount - 1 : maxCount);
  const style = { width: `${100 / layout.namesPerLine}%` } as const;

  return (
    <View className="flex-row flex-wrap">
      {members.map(({ staffId, role }) => (
        <Text
          key={staffId}
          variant="tiny"
          weight={role === "leader" ? "bold" : "regular"}
          numberOfLines={1}
          style={style}
        >
          {abbreviateSurname(getStaffName(staffId))}
        </Text>
      ))}
      {members.length < assignments.length && (
        <Text
          variant="tiny"
          color="content-secondary"
        >{`+${assignments.length - members.length}`}</Text>
      )}
    </View>
  );
}

export function ShiftCell({
  shift,
  height,
  marks,
  isPending,
  layout,
  selection,
  onPressShift,
}: ShiftCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { formatShift } = useShiftFormatters();
  const staffIds = shift.assignments.map(({ staffId }) => staffId);
  const isSelecting = !!selection?.isActive;
  const isSelected = !!selection?.shiftIds.includes(shift.id);

  const [mark] = marks;
  const tone = mark && SHIFT_MARK_TONES[mark.kind];
  const background: ColorToken = tone ? `${tone}-tint` : "surface-raised";
  const fill = `${staffIds.length}/${shift.headcount}`;
  const markLabels = marks.map(({ kind, count }) => t(`shifts.grid.${kind}`, { count }));
  const toggleShift = selection && (() => selection.toggleShifts([shift]));

  return (
    <Pressable
      testID="shift-cell"
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={joinDetails(
        formatShift(shift),
        shift.location,
        fill,
        ...markLabels,
        isPending && t("outbox.states.pending"),
      )}
      disabled={!onPressShift}
      onPress={isSelecting ? toggleShift : () => onPressShift?.(shift.id)}
      onLongPress={toggleShift}
      className="rounded-tile border-2 py-1 ps-1.5 active:opacity-70"
      style={{
        height,
        backgroundColor: colors[background],
        borderColor: colors[isSelected ? "indicator" : background],
      }}
    >
      <View className="flex-1">
        {staffIds.length > 0 ? (
          <MemberNames shift={shift} layout={layout} />
        ) : (
          <Icon name="assignPerson" size={20} color={tone} />
        )}
      </View>
      {layout.hasLocations && (
        <Text variant="tiny" numberOfLines={1}>
          {shift.location}
        </Text>
      )}
      <Text
        variant="tiny"
        weight={mark ? "bold" : "medium"}
        color={tone ?? "content-secondary"}
        numberOfLines={1}
      >
        {!mark || mark.kind === "needs" ? joinDetails(fill, markLabels[0]) : markLabels[0]}
      </Text>
      {(isSelected || isPending) && (
        <View
          className={`absolute -end-1.5 -top-1.5 rounded-full p-0.5 ${isSelected ? "bg-indicator" : "bg-warning"}`}
        >
          <Icon name={isSelected ? "check" : "clock"} size={14} color="surface" />
        </View>
      )}
    </Pressable>
  );
}

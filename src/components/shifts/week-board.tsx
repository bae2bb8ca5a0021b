import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ManagedShiftSheet } from "@/components/shifts/managed-shift-sheet";
import { WeekGrid } from "@/components/shifts/week-grid";
import { WeekNotices } from "@/components/shifts/week-notices";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import type { ShiftSelection } from "@/hooks/shifts/use-shift-selection";
import { useShiftSheet } from "@/hooks/shifts/use-shift-sheet";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";

interface WeekBoardProps {
  week: ShiftWeek;
  selection: ShiftSelection;
  onAssign: (shiftIds: string[]) => void;
  onCopy: () => void;
  /** Undefined once the department plans by the month. */
  onOpenMonth: (() => void) | undefined;
}

/** The editable grid of a week, or the first step for a week without shifts. */
export function WeekBoard({
  week,
  selection,
  onAssign,
  onCopy,
  onOpenMonth,
}: WeekBoardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openShift, props: sheetProps } = useShiftSheet(week.shifts);
  const weekKey = { departmentId: week.departmentId, weekStart: week.weekStart };
  const hasHistory = week.recentTimes.length > 0;
  const openForm = (): void => navigation.navigate("NewShift", weekKey);

  return (
    <>
      <WeekNotices week={week} />
      {week.shifts.length > 0 ? (
        <>
          <WeekGrid
            week={week}
            selection={selection}
            onPressShift={openShift}
            onPressEmptyCell={(cell) => navigation.navigate("NewShift", { ...weekKey, ...cell })}
          />
          <Text variant="small" weight="regular" color="content-secondary">
            {t("shifts.grid.hint")}
          </Text>
        </>
      ) : (
        <EmptyState
          icon="calendar"
          title={t("shifts.week.emptyTitle")}
          message={t(hasHistory ? "shifts.week.emptyMessage" : "shifts.week.firstWeekMessage")}
          action={
            hasHistory
              ? { label: t("shifts.copy.title"), icon: "copy", onPress: onCopy }
              : { label: t("shifts.form.add"), icon: "add", onPress: openForm }
          }
          secondaryAction={
            onOpenMonth && !hasHistory
              ? { label: t("rosters.month.start"), onPress: onOpenMonth }
              : undefined
          }
        />
      )}
      {sheetProps && (
        <ManagedShiftSheet
          {...sheetProps}
          week={week}
          onAssign={() => onAssign([sheetProps.shift.id])}
        />
      )}
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NextStepButton } from "@/components/rosters/next-step-button";
import { RosterBoard } from "@/components/rosters/roster-board";
import { ManagedShiftSheet } from "@/components/shifts/managed-shift-sheet";
import { UnconfirmedEditsBanner } from "@/components/shifts/week-notices";
import { Button } from "@/components/ui/button";
import { FilterPill } from "@/components/ui/filter-pill";
import { IconButton } from "@/components/ui/icon-button";
import { TAB_BAR_HEIGHT } from "@/constants/theme";
import { useCellEditing } from "@/hooks/rosters/use-cell-editing";
import { useCreateMonthShifts } from "@/hooks/rosters/use-create-month-shifts";
import { useShiftSheet } from "@/hooks/shifts/use-shift-sheet";
import { useToday } from "@/hooks/use-now";
import { getMonthEnd } from "@/lib/dates/local-date";
import { listShiftOptions } from "@/lib/rosters/cell-edits";
import { findShiftWeek, hasOwnShifts, type RosterMonth } from "@/lib/rosters/month";
import { useDirectory } from "@/providers/directory-provider";

interface MonthEditorProps {
  month: RosterMonth;
  /** The shift option that a tap on a cell assigns, or CLEAR_KEY. */
  selectedKey: string | undefined;
  onSelectKey: (key: string | undefined) => void;
  onAssign: (shiftId: string) => void;
}

const CLEAR_KEY = "clear";

/** The first step of a month without shifts. */
function CreateShiftsButton({ month }: { month: RosterMonth }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creation = useCreateMonthShifts(month);
  const { departmentId, shiftTypes } = month;

  return shiftTypes.some(({ isArchived }) => !isArchived) ? (
    <Button
      label={t("rosters.month.create")}
      icon="calendar"
      isLoading={creation.isRunning}
      onPress={creation.runAction}
    />
  ) : (
    <Button
      label={t("rosters.month.setUp")}
      icon="add"
      onPress={() => navigation.navigate("StaffingPattern", { departmentId })}
    />
  );
}

/** The editable grid, above the shift types that a tap on a cell assigns. */
export function MonthEditor({
  month,
  selectedKey,
  onSelectKey,
  onAssign,
}: MonthEditorProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, 12) + TAB_BAR_HEIGHT + 4;
  const today = useToday();
  const { editCell, undoEdit } = useCellEditing(month);
  const { openShift, props: sheetProps } = useShiftSheet(month.shifts);
  const options = listShiftOptions(month, timeZone);
  const clearOption = { key: CLEAR_KEY, label: t("rosters.month.clear") };
  const openWeek = sheetProps && findShiftWeek(month, sheetProps.shift.id);
  const needsShifts = !hasOwnShifts(month) && today <= getMonthEnd(month.monthStart);

  function tryEditCell(staffId: string, date: string): boolean {
    const option =
      selectedKey === CLEAR_KEY ? null : options.find(({ key }) => key === selectedKey);
    if (option !== undefined) void editCell(staffId, date, option);
    return option !== undefined;
  }

  return (
    <View className="-mt-1 flex-1 gap-1" style={{ paddingBottom }}>
      {month.weeks.map((week) => (
        <UnconfirmedEditsBanner key={week.id} week={week} className="px-5" />
      ))}
      <RosterBoard month={month} editing={{ tryEditCell, editCell, openShift }} />
      {needsShifts ? (
        <View className="w-full max-w-content self-center px-5 py-1">
          <CreateShiftsButton month={month} />
        </View>
      ) : (
        <View className="min-h-11 flex-row items-center gap-1.5 pe-2.5">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-1.5 px-2.5"
          >
            {(selectedKey ? [...options, clearOption] : options).map(({ key, label }) => (
              <FilterPill
                key={key}
                label={label}
                isSelected={key === selectedKey}
                onPress={() => onSelectKey(key === selectedKey ? undefined : key)}
              />
            ))}
          </ScrollView>
          {undoEdit && (
            <IconButton icon="undo" label={t("rosters.month.undo")} onPress={undoEdit} />
          )}
          {!selectedKey && <NextStepButton month={month} onAssign={onAssign} />}
        </View>
      )}
      {sheetProps && openWeek && (
        <ManagedShiftSheet
          {...sheetProps}
          week={openWeek}
          onAssign={() => onAssign(sheetProps.shift.id)}
        />
      )}
    </View>
  );
}

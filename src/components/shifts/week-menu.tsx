import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { useDiscardRevisionAction } from "@/hooks/rosters/use-discard-revision-action";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useToday } from "@/hooks/use-now";
import { getMonthStart, getWeekStart } from "@/lib/dates/local-date";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { isDraftOrReturned } from "@/lib/shifts/week-rules";

interface WeekMenuProps {
  week: ShiftWeek;
  onCopy: () => void;
  onChangeWeek: (weekStart: string) => void;
  /** Undefined once the department plans by the month. */
  onOpenMonth: (() => void) | undefined;
}

export function WeekMenu({ week, onCopy, onChangeWeek, onOpenMonth }: WeekMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeek } = useShiftFormatters();
  const currentWeekStart = getWeekStart(useToday());
  const { departmentId, weekStart } = week;
  const discardAction = useDiscardRevisionAction([week]);
  const canAutofill = isDraftOrReturned(week) && week.shifts.length > 0;

  const actions: (MenuAction | false)[] = [
    canAutofill && {
      title: t("autofill.title"),
      description: t("shifts.week.autofillDescription"),
      icon: "autoFill",
      tone: "lime",
      onPress: () =>
        navigation.navigate("Autofill", {
          departmentId,
          monthStart: getMonthStart(weekStart),
          weekStart,
        }),
    },
    {
      title: t("shifts.copy.title"),
      description: t("shifts.copy.menuDescription"),
      icon: "copy",
      onPress: onCopy,
    },
    !!onOpenMonth && {
      title: t("rosters.month.start"),
      description: t("rosters.month.startDescription"),
      icon: "calendar",
      onPress: onOpenMonth,
    },
    discardAction,
    {
      title: t("timesheets.title"),
      description: t("shifts.week.timesheetDescription"),
      icon: "spreadsheet",
      onPress: () => navigation.navigate("Timesheet", { departmentId }),
    },
    weekStart !== currentWeekStart && {
      title: t("shifts.week.goToCurrent"),
      icon: "history",
      onPress: () => onChangeWeek(currentWeekStart),
    },
  ];
  return (
    <ActionMenu
      title={formatWeek(weekStart)}
      actions={actions.filter((action) => action !== false)}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportSheet } from "@/components/rosters/export-sheet";
import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { useCreateMonthShifts } from "@/hooks/rosters/use-create-month-shifts";
import { useDiscardRevisionAction } from "@/hooks/rosters/use-discard-revision-action";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useSheet } from "@/hooks/use-sheet";
import type { RosterMonth } from "@/lib/rosters/month";
import { isDraftOrReturned } from "@/lib/shifts/week-rules";

interface MonthMenuProps {
  month: RosterMonth;
  /** Links to the tab's other views, listed first. */
  viewActions: MenuAction[];
}

export function MonthMenu({ month, viewActions }: MonthMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useShiftFormatters();
  const exportSheet = useSheet();
  const creation = useCreateMonthShifts(month);
  const discardAction = useDiscardRevisionAction(month.weeks);
  const { departmentId, monthStart } = month;
  const hasShifts = month.shifts.length > 0;

  const actions: (MenuAction | false)[] = [
    ...viewActions,
    month.weeks.some((week) => isDraftOrReturned(week) && week.shifts.length > 0) && {
      title: t("autofill.title"),
      description: t("shifts.week.autofillDescription"),
      icon: "autoFill",
      tone: "lime",
      onPress: () => navigation.navigate("Autofill", { departmentId, monthStart }),
    },
    hasShifts && {
      title: t("rosters.export.title"),
      description: t("rosters.export.description"),
      icon: "print",
      onPress: exportSheet.open,
    },
    hasShifts && {
      title: t("rosters.review.action"),
      icon: "approval",
      onPress: () => navigation.navigate("MonthReview", { departmentId, monthStart }),
    },
    month.shiftTypes.some(({ isArchived }) => !isArchived) && {
      title: t("rosters.month.addMissing"),
      icon: "add",
      onPress: creation.runAction,
    },
    {
      title: t("rosters.pattern.title"),
      description: t("rosters.pattern.description"),
      icon: "repeat",
      onPress: () => navigation.navigate("StaffingPattern", { departmentId }),
    },
    {
      title: t("rosters.settings.title"),
      description: t("rosters.settings.description"),
      icon: "settings",
      onPress: () => navigation.navigate("RosterSettings", { departmentId }),
    },
    {
      title: t("timesheets.title"),
      icon: "spreadsheet",
      onPress: () => navigation.navigate("Timesheet", { departmentId, monthStart }),
    },
    discardAction,
  ];

  return (
    <>
      <ActionMenu title={formatMonth(monthStart)} actions={actions.filter((action) => !!action)} />
      <ExportSheet {...exportSheet.props} month={month} />
    </>
  );
}

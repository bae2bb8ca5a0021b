import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useToday } from "@/hooks/use-now";
import { getWeekStart } from "@/lib/dates/local-date";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";

interface WeekMenuProps {
  week: ShiftWeek;
  onCopy: () => void;
  onChangeWeek: (weekStart: string) => void;
}

export function WeekMenu({ week, onCopy, onChangeWeek }: WeekMenuProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeek } = useShiftFormatters();
  const currentWeekStart = getWeekStart(useToday());
  const { weekStart } = week;

  const actions: (MenuAction | false)[] = [
    {
      title: t("shifts.copy.title"),
      description: t("shifts.copy.menuDescription"),
      icon: "copy",
      onPress: onCopy,
    },
    weekStart !== currentWeekStart && {
      title: t("shifts.week.goToCurrent"),
      icon: "calendar",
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

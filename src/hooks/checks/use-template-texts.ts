import { useTranslation } from "react-i18next";

import type { TaskTemplateRead } from "@/api/generated/api.schemas";
import { useShiftTypes } from "@/hooks/shifts/use-shift-types";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { WEEKDAYS } from "@/lib/checks/template-form";
import { addLocalDays } from "@/lib/dates/local-date";
import { useDirectory } from "@/providers/directory-provider";

const ANY_MONDAY = "2024-01-01";

/** `weekday` is 0 for Monday; `pattern` is a date-fns pattern. */
export function useWeekdayName(): (weekday: number, pattern: string) => string {
  const { formatDate } = useFormatters();
  return (weekday, pattern) => formatDate(addLocalDays(ANY_MONDAY, weekday), pattern);
}

export function useTemplateTexts(template: TaskTemplateRead): {
  schedule: string;
  audience: string;
} {
  const { t } = useTranslation();
  const { getTeam } = useDirectory();
  const getStaffName = useStaffName();
  const getWeekdayName = useWeekdayName();
  const shiftTypes = useShiftTypes(template.departmentId).data;
  const { schedule, assigneeId, teamId } = template;

  function describeSchedule(): string {
    if (schedule.kind === "monthly")
      return t("checks.monthlyAt", { day: schedule.day, time: schedule.startTime });
    if (schedule.kind === "weekly") {
      if (schedule.weekdays.length === WEEKDAYS.length)
        return t("checks.dailyAt", { time: schedule.startTime });
      return `${schedule.weekdays.map((weekday) => getWeekdayName(weekday, "EEE")).join(", ")} ${schedule.startTime}`;
    }
    const activeTypes = shiftTypes?.filter(({ isArchived }) => !isArchived);
    if (!activeTypes) return t("checks.scheduleKinds.shifts");
    const names = activeTypes
      .filter(({ id }) => schedule.shiftTypeIds.includes(id))
      .map(({ name }) => name);
    if (names.length > 0 && names.length === activeTypes.length)
      return t("checks.scheduleKinds.shifts");
    return names.length > 0
      ? t("checks.everyShiftOf", { names: names.join(", ") })
      : t("checks.noShiftTypesLeft");
  }

  return {
    schedule: describeSchedule(),
    audience: assigneeId
      ? getStaffName(assigneeId)
      : (getTeam(teamId)?.name ?? t("checks.whoeverIsOnShift")),
  };
}

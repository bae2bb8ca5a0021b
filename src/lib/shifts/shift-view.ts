import { getMonthStart, getWeekStart } from "@/lib/dates/local-date";
import type { Directory } from "@/lib/directory/directory";
import { parseMonthStart, parseWeekStart } from "@/lib/shifts/periods";

export const SHIFT_VIEWS = ["mine", "week", "month"] as const;

export type ShiftViewParams = {
  view: (typeof SHIFT_VIEWS)[number];
  /** Undefined only if the user manages no department. */
  departmentId?: string;
  weekStart: string;
  monthStart: string;
};

/** Completes route parameters, which a deep link can set to any string. */
export function parseShiftViewParams(
  params: Partial<ShiftViewParams> | undefined,
  { managedDepartments, currentStaff, isManagerOrAdmin, getDepartment }: Directory,
  today: string,
): ShiftViewParams {
  const defaultDepartment =
    managedDepartments.find(({ id }) => id === currentStaff.departmentId) ?? managedDepartments[0];
  const requestedView = SHIFT_VIEWS.find((view) => view === params?.view) ?? "week";
  const requestedId = getDepartment(params?.departmentId)?.isArchived
    ? undefined
    : params?.departmentId;
  return {
    view: isManagerOrAdmin ? requestedView : "mine",
    departmentId: requestedId ?? defaultDepartment?.id,
    weekStart: parseWeekStart(params?.weekStart) ?? getWeekStart(today),
    monthStart: parseMonthStart(params?.monthStart) ?? getMonthStart(today),
  };
}

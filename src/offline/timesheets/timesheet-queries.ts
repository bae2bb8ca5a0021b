import { getStaffMonth, listTimesheetRows } from "@/api/generated/api";
import type { StaffMonthRead, TimesheetRowRead } from "@/api/generated/api.schemas";
import { getMonthParams } from "@/lib/timesheets/timesheet-month";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

/** Shifts, leave and working terms all change the figures, so a screen fetches them on opening. */
export const TIMESHEET_QUERY_OPTIONS = { staleTime: 0 };

export function getTimesheetRowsQuery(
  departmentId: string,
  monthStart: string,
): QueryDefinition<(TimesheetRowRead & { id: string })[]> {
  return defineQuery(["shifts", "timesheet", departmentId, monthStart], async () => {
    const rows = await listTimesheetRows({ departmentId, ...getMonthParams(monthStart) });
    return rows.map((row) => ({ ...row, id: row.staffId }));
  });
}

export function getStaffMonthQuery(
  staffId: string,
  monthStart: string,
): QueryDefinition<StaffMonthRead> {
  return defineQuery(["shifts", "staff-month", staffId, monthStart], () =>
    getStaffMonth({ staffId, ...getMonthParams(monthStart) }),
  );
}

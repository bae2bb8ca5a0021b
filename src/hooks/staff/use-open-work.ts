import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { StaffOpenWork } from "@/api/generated/api.schemas";
import type { ListRowProps } from "@/components/ui/list-row";
import type { QueryResult } from "@/components/ui/query-state";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { joinDetails } from "@/lib/text";
import { getOpenWorkQuery } from "@/offline/staff/staff-queries";
import { useDirectory } from "@/providers/directory-provider";

type OpenWorkRow = ListRowProps & { id: string };

interface OpenWork extends QueryResult<OpenWorkRow[]> {
  hasTasks: boolean;
  hasTickets: boolean;
}

/** The person's open tasks, tickets and future shifts, as rows that open each record. */
export function useOpenWork(staffId: string): OpenWork {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDepartment } = useDirectory();
  const { formatShift } = useShiftFormatters();
  // Refetches whenever the admin returns from reassigning a record.
  const { data, error, refetch } = useQuery({
    ...getOpenWorkQuery(staffId),
    enabled: useIsFocused(),
    staleTime: 0,
  });

  const describeRecord = (kind: "task" | "ticket" | "shift", departmentId: string): string =>
    joinDetails(t(`staff.openWork.${kind}`), getDepartment(departmentId)?.name);

  function buildRows({ tasks, tickets, shifts }: StaffOpenWork): OpenWorkRow[] {
    return [
      ...tasks.map<OpenWorkRow>((task) => ({
        id: task.id,
        icon: "tasks",
        tone: "lime",
        title: task.title,
        description: describeRecord("task", task.departmentId),
        onPress: () => navigation.navigate("TaskDetail", { taskId: task.id }),
      })),
      ...tickets.map<OpenWorkRow>((ticket) => ({
        id: ticket.id,
        icon: "maintenance",
        tone: "danger",
        title: ticket.asset,
        description: describeRecord("ticket", ticket.departmentId),
        onPress: () => navigation.navigate("TicketDetail", { ticketId: ticket.id }),
      })),
      ...shifts.map<OpenWorkRow>((shift) => ({
        id: shift.shiftId,
        icon: "calendar",
        tone: "info",
        title: formatShift(shift),
        description: describeRecord("shift", shift.departmentId),
        onPress: () => navigation.navigate("ShiftWeek", { weekId: shift.weekId }),
      })),
    ];
  }

  return {
    data: data && buildRows(data),
    error,
    refetch,
    hasTasks: !!data?.tasks.length,
    hasTickets: !!data?.tickets.length,
  };
}

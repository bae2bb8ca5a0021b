import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { StaffOpenTicket, StaffOpenWork } from "@/api/generated/api.schemas";
import type { ListRowProps } from "@/components/ui/list-row";
import type { QueryResult } from "@/components/ui/query-state";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { joinDetails } from "@/lib/text";
import { getOpenWorkQuery } from "@/offline/staff/staff-queries";
import { useDirectory } from "@/providers/directory-provider";

export type OpenWorkRow = ListRowProps & {
  id: string;
  kind: "task" | "teamTask" | "ticket" | "shift";
};

interface OpenWork extends QueryResult<OpenWorkRow[]> {
  hasTasks: boolean;
  tickets: StaffOpenTicket[];
}

/** The work that depends on the person, as rows that open each record. */
export function useOpenWork(staffId: string): OpenWork {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDepartment, getTeam } = useDirectory();
  const { formatShift } = useShiftFormatters();
  // Refetches whenever the admin returns from reassigning a record.
  const { data, error, refetch } = useQuery({
    ...getOpenWorkQuery(staffId),
    enabled: useIsFocused(),
    staleTime: 0,
  });

  const describeRecord = (kind: "task" | "ticket" | "shift", departmentId: string): string =>
    joinDetails(t(`staff.openWork.${kind}`), getDepartment(departmentId)?.name);

  function buildRows({ tasks, teamTasks, tickets, shifts }: StaffOpenWork): OpenWorkRow[] {
    return [
      ...tasks.map<OpenWorkRow>((task) => ({
        id: task.id,
        kind: "task",
        icon: "tasks",
        tone: "lime",
        title: task.title,
        description: describeRecord("task", task.departmentId),
        onPress: () => navigation.navigate("TaskDetail", { taskId: task.id }),
      })),
      ...teamTasks.map<OpenWorkRow>((task) => ({
        id: task.id,
        kind: "teamTask",
        icon: "team",
        tone: "lime",
        title: task.title,
        description: joinDetails(t("vacancies.teamTask"), getTeam(task.teamId)?.name),
        onPress: () => navigation.navigate("TaskDetail", { taskId: task.id }),
      })),
      ...tickets.map<OpenWorkRow>((ticket) => ({
        id: ticket.id,
        kind: "ticket",
        icon: "maintenance",
        tone: "danger",
        title: ticket.asset,
        description: joinDetails(
          ticket.urgency === "critical" ? t("maintenance.urgencies.critical") : undefined,
          describeRecord("ticket", ticket.departmentId),
        ),
        onPress: () => navigation.navigate("TicketDetail", { ticketId: ticket.id }),
      })),
      ...shifts.map<OpenWorkRow>((shift) => ({
        id: shift.shiftId,
        kind: "shift",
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
    tickets: data?.tickets ?? [],
  };
}

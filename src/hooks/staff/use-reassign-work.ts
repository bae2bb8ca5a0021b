import { useTranslation } from "react-i18next";

import { reassignStaffTasks, reassignStaffTickets } from "@/api/generated/api";
import { showToast } from "@/components/ui/toast";
import { type Action, useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useStaffName } from "@/hooks/use-staff-name";
import { useConfirmation } from "@/providers/sheet-provider";

export type ReassignableWork = "tasks" | "tickets";

/** Moves all open tasks or tickets of `staffId`. A null `recipientId` unassigns them. */
export function useReassignWork(
  staffId: string,
  work: ReassignableWork,
): Action<[recipientId: string | null]> {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const requestConfirmation = useConfirmation();
  const sendReassignment = useServerMutation(
    (recipientId: string | null) =>
      work === "tasks"
        ? reassignStaffTasks(staffId, { assigneeId: recipientId })
        : reassignStaffTickets(staffId, { technicianId: recipientId }),
    ["staff"],
  );

  return useAction(async (recipientId) => {
    const isConfirmed = await requestConfirmation({
      title: t(`staff.reassignment.${work}.confirmTitle`),
      message: recipientId
        ? t("staff.reassignment.confirmMessage", { name: getStaffName(recipientId) })
        : t(`staff.reassignment.${work}.unassignMessage`),
      confirmLabel: t("staff.reassignment.confirm"),
    });
    if (!isConfirmed) return false;
    await sendReassignment(recipientId);
    showToast({ message: t(`staff.reassignment.${work}.done`) });
  });
}

import { useTranslation } from "react-i18next";

import type { ShiftAssignmentWrite, ShiftRead, ShiftRole } from "@/api/generated/api.schemas";
import { useSaveShiftEdit } from "@/hooks/shifts/use-save-shift-edit";
import { useAction } from "@/hooks/use-action";
import { useStaffName } from "@/hooks/use-staff-name";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { getLeaderId } from "@/lib/shifts/week-rules";
import { useConfirmation } from "@/providers/sheet-provider";

interface ShiftActions {
  /** A new leader replaces the current one, who becomes a participant. */
  setRole: (shift: ShiftRead, staffId: string, role: ShiftRole) => Promise<unknown>;
  removeMember: (shift: ShiftRead, staffId: string) => Promise<unknown>;
  deleteShifts: (shiftIds: string[], onDeleted: () => void) => Promise<unknown>;
}

export function useShiftActions(week: ShiftWeek): ShiftActions {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const getStaffName = useStaffName();
  const saveEdit = useSaveShiftEdit(week);

  const roleChange = useAction((shift: ShiftRead, staffId: string, role: ShiftRole) => {
    const assignment = { shiftId: shift.id, staffId, role };
    const leaderId = getLeaderId(shift);
    if (role !== "leader" || !leaderId)
      return saveEdit({ kind: "shift.set_role", payload: assignment });
    const assignments: ShiftAssignmentWrite[] = [
      { shiftId: shift.id, staffId: leaderId, role: "participant" },
      assignment,
    ];
    return saveEdit({ kind: "shift.assign", payload: { assignments } });
  });

  const removal = useAction(async ({ id: shiftId }: ShiftRead, staffId: string) => {
    const isConfirmed = await requestConfirmation({
      title: t("shifts.member.removeTitle", { name: getStaffName(staffId) }),
      confirmLabel: t("shifts.member.removeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await saveEdit({ kind: "shift.unassign", payload: { shiftId, staffId } });
  });

  const deletion = useAction(async (shiftIds: string[], onDeleted: () => void) => {
    const isConfirmed = await requestConfirmation({
      title: t("shifts.delete.title", { count: shiftIds.length }),
      message: t("shifts.delete.message"),
      confirmLabel: t("shifts.delete.confirm"),
      isDestructive: true,
    });
    if (isConfirmed && (await saveEdit({ kind: "shift.delete", payload: { shiftIds } })))
      onDeleted();
  });

  return { setRole: roleChange.run, removeMember: removal.run, deleteShifts: deletion.run };
}

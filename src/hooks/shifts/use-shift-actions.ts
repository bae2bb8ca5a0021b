import { useTranslation } from "react-i18next";

import type { ShiftAssignmentWrite, ShiftRead, ShiftRole } from "@/api/generated/api.schemas";
import { useSaveShiftEdit } from "@/hooks/shifts/use-save-shift-edit";
import { useAction } from "@/hooks/use-action";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useStaffName } from "@/hooks/use-staff-name";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { getLeaderId } from "@/lib/shifts/week-rules";

interface ShiftActions {
  /** A new leader replaces the current one, who becomes a participant. */
  setRole: (shift: ShiftRead, staffId: string, role: ShiftRole) => Promise<unknown>;
  removeMember: (shift: ShiftRead, staffId: string) => Promise<unknown>;
  deleteShifts: (shiftIds: string[], onDeleted: () => void) => Promise<unknown>;
}

export function useShiftActions(week: ShiftWeek): ShiftActions {
  const { t } = useTranslation();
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

  const removal = useConfirmedAction(
    ({ id: shiftId }: ShiftRead, staffId: string) =>
      saveEdit({ kind: "shift.unassign", payload: { shiftId, staffId } }),
    (_shift, staffId) => ({
      title: t("shifts.member.removeTitle", { name: getStaffName(staffId) }),
      confirmLabel: t("shifts.member.removeConfirm"),
      isDestructive: true,
    }),
  );

  const deletion = useConfirmedAction(
    async (shiftIds: string[], onDeleted: () => void) => {
      const isDeleted = await saveEdit({ kind: "shift.delete", payload: { shiftIds } });
      if (isDeleted) onDeleted();
      return isDeleted;
    },
    (shiftIds) => ({
      title: t("shifts.delete.title", { count: shiftIds.length }),
      message: t("shifts.delete.message"),
      confirmLabel: t("shifts.delete.confirm"),
      isDestructive: true,
    }),
  );

  return {
    setRole: roleChange.runAction,
    removeMember: removal.runAction,
    deleteShifts: deletion.runAction,
  };
}

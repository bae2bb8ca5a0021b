import { useTranslation } from "react-i18next";

import { AppError, convertToAppError } from "@/api/errors";
import type { ShiftWarning } from "@/api/generated/api.schemas";
import { useSubmitEdit } from "@/hooks/outbox/use-outbox";
import { useConflictMessages } from "@/hooks/shifts/use-conflict-messages";
import { checkShiftEdits } from "@/lib/shifts/conflicts";
import { getErrorWarnings } from "@/lib/shifts/describe-conflicts";
import type { ShiftEdit, ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import type { OutboxDraft } from "@/offline/outbox/outbox-entry";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";

/** The returned function resolves with whether the week may return to draft. */
export function useConfirmRevision(): (week: ShiftWeek) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return async ({ status }) =>
    status === "draft" ||
    status === "returned" ||
    requestConfirmation({
      title: t(`shifts.revise.${status}.title`),
      message: t(`shifts.revise.${status}.message`),
      confirmLabel: t("shifts.revise.confirm"),
    });
}

export function buildShiftDraft(
  week: ShiftWeek,
  edit: ShiftEdit,
  warnings: ShiftWarning[],
): OutboxDraft {
  const confirmedWarnings = warnings.map(({ staffId, kind }) => ({ staffId, kind }));
  const payload = {
    ...edit.payload,
    ...(warnings.length > 0 && { confirmedWarnings }),
    departmentId: week.departmentId,
    weekStart: week.weekStart,
    isRevisionConfirmed: week.status === "published" || week.isRevisionConfirmed,
  };
  // Spreading loses the correlation between `kind` and `payload` that ShiftEdit guarantees.
  return { kind: edit.kind, recordId: week.id, payload } as OutboxDraft;
}

/**
 * The returned function checks an edit, asks for the confirmations that it needs and queues it.
 * It resolves with false if the user declines, and throws if a rule forbids the edit.
 */
export function useSaveShiftEdit(week: ShiftWeek): (edit: ShiftEdit) => Promise<boolean> {
  const { facility } = useDirectory();
  const submitEdit = useSubmitEdit();
  const confirmRevision = useConfirmRevision();
  const { confirmWarnings } = useConflictMessages();

  return async (edit) => {
    const { overlaps, warnings, hasSecondLeader } = checkShiftEdits(
      week,
      [edit],
      facility.timeZone,
    );
    if (hasSecondLeader) throw new AppError(409, { code: "shift_second_leader" });
    if (overlaps.length > 0)
      throw new AppError(409, { code: "shift_clash", params: { clashes: overlaps } });
    if (!(await confirmRevision(week))) return false;

    async function confirmAndSubmit(currentWarnings: ShiftWarning[]): Promise<boolean> {
      if (!(await confirmWarnings(currentWarnings))) return false;
      await submitEdit(buildShiftDraft(week, edit, currentWarnings));
      return true;
    }

    return confirmAndSubmit(warnings).catch((error: unknown) => {
      // The server can know of leave or shifts that have not reached the phone yet.
      const serverWarnings = getErrorWarnings(convertToAppError(error));
      if (serverWarnings.length === 0) throw error;
      return confirmAndSubmit(serverWarnings);
    });
  };
}

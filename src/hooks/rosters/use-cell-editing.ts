import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { AppError } from "@/api/errors";
import type { ShiftRead } from "@/api/generated/api.schemas";
import { showToast } from "@/components/ui/toast";
import { useConflictMessages } from "@/hooks/shifts/use-conflict-messages";
import { buildShiftDraft, useConfirmRevision } from "@/hooks/shifts/use-save-shift-edit";
import { useAction } from "@/hooks/use-action";
import { getWeekStart } from "@/lib/dates/local-date";
import { listShiftEdits, setCell, type ShiftOption } from "@/lib/rosters/cell-edits";
import { groupByStartDate } from "@/lib/rosters/grid";
import type { RosterMonth } from "@/lib/rosters/month";
import { checkShiftEdits, findRangeCauses, isAbsenceConflict } from "@/lib/shifts/conflicts";
import { buildSchedule } from "@/lib/shifts/schedule";
import { useDirectory } from "@/providers/directory-provider";
import { useUserSession } from "@/providers/user-session-provider";

interface DayChange {
  date: string;
  before: ShiftRead[];
  after: ShiftRead[];
}

export interface CellEditing {
  /** A null option clears the cell. */
  editCell: (staffId: string, date: string, option: ShiftOption | null) => Promise<boolean>;
  /** Undefined while there is nothing to undo. */
  undoEdit: (() => Promise<boolean>) | undefined;
}

/** Edits are queued without waiting for the server, so that taps can follow each other at once. */
export function useCellEditing(month: RosterMonth): CellEditing {
  const { outbox } = useUserSession();
  const { timeZone } = useDirectory().facility;
  const confirmRevision = useConfirmRevision();
  const { confirmWarnings, describeError } = useConflictMessages();
  const [history, setHistory] = useState<DayChange[]>([]);

  async function saveChange({ date, before, after }: DayChange, isUndo: boolean): Promise<boolean> {
    const week = month.weeks.find(({ weekStart }) => weekStart === getWeekStart(date));
    const edits = listShiftEdits(before, after);
    if (!week || edits.length === 0) return false;
    const { overlaps, warnings } = checkShiftEdits(month, edits, timeZone);
    if (overlaps.length > 0) {
      const error = new AppError(409, { code: "shift_clash", params: { clashes: overlaps } });
      showToast({ message: describeError(error), tone: "danger" });
      return false;
    }
    // An undo restores a state whose warnings the manager had already seen.
    if (!(await confirmRevision(week)) || !(isUndo || (await confirmWarnings(warnings))))
      return false;
    for (const edit of edits) {
      await outbox.enqueueItem(
        buildShiftDraft(week, edit, edit.kind === "shift.assign" ? warnings : []),
      );
    }
    return true;
  }

  function isPresent(staffId: string, shift: ShiftRead): boolean {
    return !findRangeCauses(buildSchedule(month, staffId, timeZone), shift).some(isAbsenceConflict);
  }

  function listDayShifts(date: string): ShiftRead[] {
    return groupByStartDate(month.shifts, timeZone).get(date) ?? [];
  }

  const edit = useAction(async (staffId: string, date: string, option: ShiftOption | null) => {
    const dayShifts = listDayShifts(date);
    const after = setCell({ staffId, date, dayShifts, timeZone, isPresent }, option, randomUUID());
    const change = { date, before: dayShifts, after };
    const isSaved = await saveChange(change, false);
    if (isSaved) setHistory((changes) => [...changes, change]);
    return isSaved;
  });

  const undo = useAction(({ date, before, after }: DayChange) => {
    setHistory(history.slice(0, -1));
    return saveChange({ date, before: after, after: before }, true);
  });

  // Once auto-fill or another manager has changed that day, an undo would damage their work.
  const lastChange = history.at(-1);
  const canUndo =
    lastChange && listShiftEdits(listDayShifts(lastChange.date), lastChange.after).length === 0;
  return {
    editCell: edit.runAction,
    undoEdit: canUndo ? () => undo.runAction(lastChange) : undefined,
  };
}

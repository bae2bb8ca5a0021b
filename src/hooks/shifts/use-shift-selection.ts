import { useState } from "react";

import type { ShiftRead, ShiftWeekRead } from "@/api/generated/api.schemas";

export interface ShiftSelection {
  /** While active, a tap on a shift selects it instead of opening it. */
  isActive: boolean;
  shiftIds: string[];
  /** Selects all of `shifts`, or deselects them if they are all selected. */
  toggleShifts: (shifts: ShiftRead[]) => void;
  startSelection: () => void;
  endSelection: () => void;
}

/** The selection ends when another week is shown, and drops shifts that are deleted meanwhile. */
export function useShiftSelection(week: ShiftWeekRead | undefined): ShiftSelection {
  const [state, setState] = useState<{ weekId?: string; shiftIds: string[] } | null>(null);
  const isActive = state !== null && state.weekId === week?.id;
  const shiftIds = (week?.shifts ?? [])
    .map(({ id }) => id)
    .filter((id) => state?.shiftIds.includes(id));

  function toggleShifts(shifts: ShiftRead[]): void {
    const toggledIds = shifts.map(({ id }) => id);
    const newIds = toggledIds.every((id) => shiftIds.includes(id))
      ? shiftIds.filter((id) => !toggledIds.includes(id))
      : [...shiftIds, ...toggledIds];
    setState(newIds.length > 0 ? { weekId: week?.id, shiftIds: newIds } : null);
  }

  return {
    isActive,
    shiftIds,
    toggleShifts,
    startSelection: () => setState({ weekId: week?.id, shiftIds: [] }),
    endSelection: () => setState(null),
  };
}

import { useTranslation } from "react-i18next";

import type { RosterTimeOff } from "@/api/generated/api.schemas";
import { useConflictDetail } from "@/hooks/shifts/use-conflict-detail";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import type { GridCell } from "@/lib/rosters/grid";
import type { Conflict } from "@/lib/shifts/conflicts";
import { joinDetails } from "@/lib/text";

interface CellDescription {
  describeTimeOff: (timeOff: RosterTimeOff) => string;
  describeConflict: (conflict: Conflict) => string;
  /** What the cell holds besides the department's shifts and their conflicts. */
  listNotes: (cell: GridCell) => string[];
}

export function useCellDescription(): CellDescription {
  const { t } = useTranslation();
  const { formatTimeRange } = useShiftFormatters();
  const getConflictDetail = useConflictDetail();

  function describeTimeOff({ leaveType, isPending }: RosterTimeOff): string {
    if (!leaveType) return t("shifts.conflicts.absence");
    return joinDetails(t(`leave.types.${leaveType}`), isPending && t("leave.statuses.pending"));
  }

  return {
    describeTimeOff,
    describeConflict: (conflict) =>
      joinDetails(t(`shifts.conflicts.${conflict.kind}`), getConflictDetail(conflict)),
    listNotes: ({ timeOff, externalShifts, hasDayOffRequest, isNotRostered, shifts }) => [
      ...(timeOff ? [describeTimeOff(timeOff)] : []),
      ...externalShifts.map((shift) =>
        t("rosters.grid.external", { times: formatTimeRange(shift) }),
      ),
      ...(hasDayOffRequest && shifts.length === 0 ? [t("shifts.conflicts.day_off_request")] : []),
      ...(isNotRostered && shifts.length === 0
        ? [t("rosters.restrictions.kinds.not_rostered")]
        : []),
    ],
  };
}

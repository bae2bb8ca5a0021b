import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftRead } from "@/api/generated/api.schemas";
import { SickCallRow } from "@/components/cover/sick-call-row";
import { RoleChip } from "@/components/shifts/shift-chips";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useCellDescription } from "@/hooks/rosters/use-cell-description";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import type { ShiftOption } from "@/lib/rosters/cell-edits";
import type { GridCell } from "@/lib/rosters/grid";
import { getLeaderId } from "@/lib/shifts/week-rules";

interface CellSheetProps extends SheetVisibility {
  staffId: string;
  cell: GridCell;
  /** The shifts that the person could be given instead. */
  options: ShiftOption[];
  onPressShift: (shift: ShiftRead) => void;
  /** Undefined in a read-only grid. */
  onChoose?: (option: ShiftOption | null) => void;
}

/** One person's day: what they have, and why a rule is broken. */
export function CellSheet({
  staffId,
  cell,
  options,
  onPressShift,
  onChoose,
  ...visibility
}: CellSheetProps): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const { formatLongDay } = useFormatters();
  const { formatTimeRange } = useShiftFormatters();
  const { listNotes, describeConflict } = useCellDescription();
  const today = useToday();
  const notes = listNotes(cell);
  const isEmpty = cell.shifts.length === 0;
  const canCallInSick = !isEmpty && cell.date === today && (cell.timeOff?.isPending ?? true);

  function chooseOption(option: ShiftOption | null): void {
    visibility.onClose();
    onChoose?.(option);
  }

  return (
    <Sheet {...visibility} title={getStaffName(staffId)} subtitle={formatLongDay(cell.date)}>
      {[...new Set(cell.conflicts.map(describeConflict))].map((message) => (
        <Banner key={message} tone="danger" icon="error" message={message} />
      ))}
      {(isEmpty && notes.length === 0 ? [t("rosters.noShift")] : notes).map((message) => (
        <Banner key={message} tone="neutral" message={message} />
      ))}
      {cell.shifts.map((shift) => (
        <ListRow
          key={shift.id}
          isPadded={false}
          icon="clock"
          title={formatTimeRange(shift)}
          description={shift.location}
          chips={getLeaderId(shift) === staffId && <RoleChip role="leader" />}
          onPress={() => {
            visibility.onClose();
            onPressShift(shift);
          }}
        />
      ))}
      {canCallInSick && <SickCallRow staffId={staffId} onLeave={visibility.onClose} />}
      {onChoose && (
        <View className="flex-row flex-wrap gap-2">
          {options.map((option) => (
            <Button
              key={option.key}
              size="small"
              icon="add"
              variant="secondary"
              label={option.label}
              onPress={() => chooseOption(option)}
            />
          ))}
          {!isEmpty && (
            <Button
              size="small"
              icon="eraser"
              variant="danger"
              label={t("rosters.month.clear")}
              onPress={() => chooseOption(null)}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}

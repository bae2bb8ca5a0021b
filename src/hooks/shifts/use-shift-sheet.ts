import type { ShiftRead } from "@/api/generated/api.schemas";
import type { SheetVisibility } from "@/components/ui/sheet";
import { useValueSheet } from "@/hooks/use-value-sheet";

interface ShiftSheetControl<Shift> {
  openShift: (shiftId: string) => void;
  /** Spread onto the sheet; undefined until a shift is opened. */
  props: (SheetVisibility & { shift: Shift }) | undefined;
}

/** The sheet follows its shift's updates, and closes if the shift leaves `shifts`. */
export function useShiftSheet<Shift extends ShiftRead>(shifts: Shift[]): ShiftSheetControl<Shift> {
  const sheet = useValueSheet<Shift | undefined>();
  const findShift = (shiftId?: string): Shift | undefined =>
    shifts.find(({ id }) => id === shiftId);
  const currentShift = findShift(sheet.value?.id);

  return {
    openShift: (shiftId) => sheet.open(findShift(shiftId)),
    props: sheet.value && {
      shift: currentShift ?? sheet.value,
      isOpen: sheet.props.isOpen && currentShift !== undefined,
      onClose: sheet.props.onClose,
    },
  };
}

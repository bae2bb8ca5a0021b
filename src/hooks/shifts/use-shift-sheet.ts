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
  const sheet = useValueSheet<string>();
  const shift = shifts.find(({ id }) => id === sheet.value);
  return { openShift: sheet.open, props: shift && { ...sheet.props, shift } };
}

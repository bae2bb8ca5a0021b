import { createShiftFormatters, type ShiftFormatters } from "@/lib/shifts/shift-formatters";
import { useDirectory } from "@/providers/directory-provider";
import { useSettingsStore } from "@/stores/settings-store";

export function useShiftFormatters(): ShiftFormatters {
  const language = useSettingsStore((state) => state.language);
  return createShiftFormatters(language, useDirectory().facility);
}

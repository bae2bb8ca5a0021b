import { createFormatters, type Formatters } from "@/lib/formatters";
import { useDirectory } from "@/providers/directory-provider";
import { useSettingsStore } from "@/stores/settings-store";

export function useFormatters(): Formatters {
  const language = useSettingsStore((state) => state.language);
  return createFormatters(language, useDirectory().facility);
}

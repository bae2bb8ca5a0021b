import { useQuery } from "@tanstack/react-query";

import { listTimeZones } from "@/api/generated/api";
import type { Language } from "@/api/generated/api.schemas";
import type { SelectOption } from "@/components/ui/option-sheet";
import { defineQuery } from "@/offline/queries";
import { useDirectory } from "@/providers/directory-provider";
import { useSettingsStore } from "@/stores/settings-store";

// Hermes has no Intl.supportedValuesOf, so the server lists the zones.
const timeZonesQuery = defineQuery(["staff", "time-zones"], () => listTimeZones());

function getCityName(timeZone: string, language: Language): string {
  if (language === "tr" && timeZone === "Europe/Istanbul") return "İstanbul";
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replace(/_/g, " ");
}

/** The facility's zone comes first, and is the only option until the list has loaded. */
export function useTimeZoneOptions(): SelectOption<string>[] {
  const language = useSettingsStore((state) => state.language);
  const { facility } = useDirectory();
  const { data: timeZones = [] } = useQuery(timeZonesQuery);
  return [...new Set([facility.timeZone, ...timeZones])].map((timeZone) => ({
    value: timeZone,
    label: getCityName(timeZone, language),
    description: timeZone,
  }));
}

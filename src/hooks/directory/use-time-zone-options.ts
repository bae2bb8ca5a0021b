import { useQuery } from "@tanstack/react-query";

import { listTimeZones } from "@/api/generated/api";
import type { SelectOption } from "@/components/ui/option-sheet";
import { compareNames } from "@/lib/text";
import { defineQuery } from "@/offline/queries";
import { useDirectory } from "@/providers/directory-provider";
import { useSettingsStore } from "@/stores/settings-store";

/** The facility's zone comes first, and is the only option until the list has loaded. */
export function useTimeZoneOptions(): SelectOption<string>[] {
  const language = useSettingsStore((state) => state.language);
  const { timeZone } = useDirectory().facility;
  // Hermes has no Intl.supportedValuesOf, so the server lists the zones.
  const { data: zones = [] } = useQuery(
    defineQuery(["staff", "time-zones", language], () => listTimeZones({ language })),
  );
  const options = zones
    .map(({ name, city }) => ({ value: name, label: city, description: name }))
    .sort((first, second) => compareNames(first.label, second.label));

  return [
    options.find(({ value }) => value === timeZone) ?? { value: timeZone, label: timeZone },
    ...options.filter(({ value }) => value !== timeZone),
  ];
}

import { useQuery } from "@tanstack/react-query";

import { listTimeZones } from "@/api/generated/api";
import type { SelectOption } from "@/components/ui/option-sheet";
import { defineQuery } from "@/offline/queries";
import { useDirectory } from "@/providers/directory-provider";

// Hermes has no Intl.supportedValuesOf, so the server lists the zones.
const timeZonesQuery = defineQuery(["staff", "time-zones"], () => listTimeZones());

/** The facility's zone comes first, and is the only option until the list has loaded. */
export function useTimeZoneOptions(): SelectOption<string>[] {
  const { facility } = useDirectory();
  const { data: timeZones = [] } = useQuery(timeZonesQuery);
  return [...new Set([facility.timeZone, ...timeZones])].map((timeZone) => ({
    value: timeZone,
    label: timeZone.slice(timeZone.lastIndexOf("/") + 1).replace(/_/g, " "),
    description: timeZone,
  }));
}

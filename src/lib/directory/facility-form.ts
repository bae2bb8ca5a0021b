import { z } from "zod";

import { type FacilityRead, LeaveCounting } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { isSupportedTimeZone } from "@/lib/dates/time-zone";
import { normalizeSearchText } from "@/lib/text";
import { createIntegerSchema, createTextSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

const LIMITS = API_LIMITS.FacilityUpdate;

export const facilityFormSchema = z.object({
  name: createTextSchema(LIMITS.name),
  // The server's time zone database can be newer than the phone's.
  timeZone: z.string().refine(isSupportedTimeZone, {
    error: () => i18n.t("directory.facility.timeZoneUnsupported"),
  }),
  currency: z
    .string()
    .trim()
    // A Turkish keyboard types "İ" for the "I" of a code such as INR.
    .overwrite((code) => normalizeSearchText(code).toUpperCase())
    .regex(/^[A-Z]{3}$/, { error: () => i18n.t("directory.facility.currencyInvalid") }),
  leaveCounting: z.enum(LeaveCounting),
  minRestHours: createIntegerSchema(LIMITS.minRestHours),
  weeklyHours: createIntegerSchema(LIMITS.weeklyHours),
});

export function getFacilityFormValues(facility: FacilityRead): z.input<typeof facilityFormSchema> {
  return {
    ...facility,
    minRestHours: String(facility.minRestHours),
    weeklyHours: String(facility.weeklyHours),
  };
}

import { z } from "zod";

import type { TargetTimes, TicketTargets } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { createIntegerSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

const MINUTES_PER_HOUR = 60;
const LIMITS = API_LIMITS.TargetTimes;

const timesSchema = z
  .object({
    responseMinutes: createIntegerSchema(LIMITS.responseMinutes),
    repairHours: createIntegerSchema({
      minimum: 1,
      maximum: LIMITS.repairMinutes.maximum / MINUTES_PER_HOUR,
    }),
  })
  .transform(({ responseMinutes, repairHours }) => ({
    responseMinutes,
    repairMinutes: repairHours * MINUTES_PER_HOUR,
  }))
  .refine(({ responseMinutes, repairMinutes }) => repairMinutes >= responseMinutes, {
    path: ["repairHours"],
    error: () => i18n.t("errors.repair_target_too_short"),
  });

export const targetFormSchema = z.object({
  critical: timesSchema,
  high: timesSchema,
  normal: timesSchema,
  low: timesSchema,
});

function formatTimes({ responseMinutes, repairMinutes }: TargetTimes): z.input<typeof timesSchema> {
  return {
    responseMinutes: String(responseMinutes),
    repairHours: String(Math.ceil(repairMinutes / MINUTES_PER_HOUR)),
  };
}

export function buildTargetFormValues(targets: TicketTargets): z.input<typeof targetFormSchema> {
  return {
    critical: formatTimes(targets.critical),
    high: formatTimes(targets.high),
    normal: formatTimes(targets.normal),
    low: formatTimes(targets.low),
  };
}

import type { ReactElement } from "react";
import { type UseFormReturn, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftWeekRead } from "@/api/generated/api.schemas";
import { Chip } from "@/components/ui/chip";
import { Field, FieldError } from "@/components/ui/field";
import { FilterPill } from "@/components/ui/filter-pill";
import { FormDateTimeField } from "@/components/ui/form-fields";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { buildPeriod, endsNextDay, getDurationHours } from "@/lib/shifts/periods";
import {
  convertRecentTime,
  type ShiftFormOutput,
  type ShiftFormValues,
  type ShiftPreset,
} from "@/lib/shifts/shift-form";
import { formatShortTimes } from "@/lib/shifts/shift-formatters";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface ShiftTimeFieldsProps {
  form: UseFormReturn<ShiftFormValues, unknown, ShiftFormOutput>;
  week: ShiftWeekRead;
}

export function ShiftTimeFields({ form, week }: ShiftTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const { formatHours } = useShiftFormatters();
  const { control, setValue } = form;
  const [dates, startTime, endTime] = useWatch({
    control,
    name: ["dates", "startTime", "endTime"],
  });
  const { errors } = useFormState({ control });
  const times = { startTime, endTime };
  const isOvernight = endsNextDay(times);
  const hours = getDurationHours(buildPeriod(dates[0] ?? week.weekStart, times, timeZone));

  function applyPreset(preset: ShiftPreset): void {
    for (const name of ["startTime", "endTime", "location", "headcount"] as const) {
      setValue(name, preset[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      {week.recentTimes.length > 0 && (
        <Field label={t("shifts.form.recentTimes")}>
          <View className="flex-row flex-wrap gap-x-2">
            {week.recentTimes.map(convertRecentTime).map((preset) => (
              <FilterPill
                key={formatShortTimes(preset)}
                label={formatShortTimes(preset)}
                isSelected={formatShortTimes(preset) === formatShortTimes(times)}
                onPress={() => applyPreset(preset)}
              />
            ))}
          </View>
        </Field>
      )}
      <View className="items-start gap-2">
        <View className="flex-row gap-3 self-stretch">
          {(["start", "end"] as const).map((boundary) => (
            <FormDateTimeField
              key={boundary}
              control={control}
              name={`${boundary}Time`}
              mode="time"
              label={t(`shifts.form.${boundary}`)}
              className="flex-1"
            />
          ))}
        </View>
        <Chip
          icon={isOvernight ? "moon" : "clock"}
          tone={isOvernight ? "violet" : "neutral"}
          label={joinDetails(formatHours(hours), isOvernight && t("shifts.form.nextDay"))}
        />
        <FieldError message={errors.root?.message} />
      </View>
    </>
  );
}

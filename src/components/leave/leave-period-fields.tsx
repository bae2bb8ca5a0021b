import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeField } from "@/components/ui/date-time-field";
import { FieldError } from "@/components/ui/field";
import type { LeavePeriod } from "@/lib/leave/leave-charge";

/** The dates of the form in the nearest FormProvider. They are valid or invalid as a pair. */
export function LeavePeriodFields(): ReactElement {
  const { t } = useTranslation();
  const { control, trigger } = useFormContext<LeavePeriod>();
  const { field: start, fieldState: startState } = useController({ control, name: "startDate" });
  const { field: end, fieldState: endState } = useController({ control, name: "endDate" });

  function setPeriod(startDate: string, endDate: string): void {
    start.onChange(startDate);
    end.onChange(endDate);
    void trigger(["startDate", "endDate"]);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <DateTimeField
          mode="date"
          label={t("leave.startDate")}
          className="flex-1"
          value={start.value}
          onChange={(date) => setPeriod(date, end.value < date ? date : end.value)}
        />
        <DateTimeField
          mode="date"
          label={t("leave.endDate")}
          className="flex-1"
          value={end.value}
          onChange={(date) => setPeriod(start.value || date, date)}
        />
      </View>
      <FieldError message={(startState.error ?? endState.error)?.message} />
    </View>
  );
}

import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { DayLabel } from "@/components/shifts/day-label";
import { Field } from "@/components/ui/field";
import { FilterPill } from "@/components/ui/filter-pill";
import { useFormatters } from "@/hooks/use-formatters";
import { toggleValue } from "@/lib/collections";
import { listWeekDates } from "@/lib/shifts/periods";
import type { ShiftFormControl } from "@/lib/shifts/shift-form";

interface DayFieldProps {
  control: ShiftFormControl;
  weekStart: string;
  isMultiple: boolean;
}

export function DayField({ control, weekStart, isMultiple }: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: "dates" });
  const weekDates = listWeekDates(weekStart);
  const presets = [
    { label: t("shifts.form.everyDay"), dates: weekDates },
    { label: t("shifts.form.weekdays"), dates: weekDates.slice(0, 5) },
    { label: t("shifts.form.weekend"), dates: weekDates.slice(5) },
  ];

  return (
    <Field
      label={t(isMultiple ? "shifts.form.days" : "shifts.form.day")}
      error={fieldState.error?.message}
    >
      <View className="-mx-0.5 flex-row">
        {weekDates.map((date) => {
          const isChecked = value.includes(date);
          return (
            <Pressable
              key={date}
              role={isMultiple ? "checkbox" : "radio"}
              aria-label={formatDate(date, "EEEE")}
              aria-checked={isChecked}
              onPress={() => onChange(isMultiple ? toggleValue(value, date).sort() : [date])}
              className="flex-1 px-0.5 active:opacity-70"
            >
              <View
                className={`rounded-tile py-2.5 ${isChecked ? "bg-brand" : "bg-surface-inset"}`}
              >
                <DayLabel date={date} color={isChecked ? "on-brand" : "content-secondary"} />
              </View>
            </Pressable>
          );
        })}
      </View>
      {isMultiple && (
        <View className="flex-row flex-wrap gap-x-2">
          {presets.map(({ label, dates }) => (
            <FilterPill
              key={label}
              label={label}
              isSelected={dates.join() === value.join()}
              onPress={() => onChange(dates)}
            />
          ))}
        </View>
      )}
    </Field>
  );
}

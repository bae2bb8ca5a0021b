import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftTypeRead } from "@/api/generated/api.schemas";
import {
  FormDateTimeField,
  FormMultiSelectField,
  FormSegmentedField,
  FormSelectField,
} from "@/components/ui/form-fields";
import { useWeekdayName } from "@/hooks/checks/use-template-texts";
import { SCHEDULE_KINDS, type TemplateFormValues, WEEKDAYS } from "@/lib/checks/template-form";

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

interface ScheduleFieldsProps {
  control: Control<TemplateFormValues>;
  shiftTypes: ShiftTypeRead[];
}

export function ScheduleFields({ control, shiftTypes }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const getWeekdayName = useWeekdayName();
  const kind = useWatch({ control, name: "scheduleKind" });

  return (
    <>
      <FormSegmentedField
        control={control}
        name="scheduleKind"
        label={t("checks.repeats")}
        hint={t(
          shiftTypes.length === 0 && kind === "shifts"
            ? "checks.noShiftTypes"
            : `checks.scheduleHints.${kind}`,
        )}
        options={SCHEDULE_KINDS.map((value) => ({
          value,
          label: t(`checks.scheduleKinds.${value}`),
        }))}
      />
      {kind === "shifts" ? (
        <FormMultiSelectField
          control={control}
          name="shiftTypeIds"
          label={t("checks.shiftTypes")}
          options={shiftTypes.map(({ id, name, startTime, endTime }) => ({
            value: id,
            label: name,
            description: `${startTime.slice(0, 5)} – ${endTime.slice(0, 5)}`,
          }))}
        />
      ) : (
        <View className="flex-row gap-3">
          {kind === "weekly" ? (
            <FormMultiSelectField
              control={control}
              name="weekdays"
              label={t("checks.weekdays")}
              allLabel={t("checks.everyDay")}
              className="flex-[3]"
              options={WEEKDAYS.map((value) => ({ value, label: getWeekdayName(value, "EEE") }))}
            />
          ) : (
            <FormSelectField
              control={control}
              name="day"
              label={t("checks.dayOfMonth")}
              className="flex-[3]"
              options={MONTH_DAYS.map((value) => ({ value, label: String(value) }))}
            />
          )}
          <FormDateTimeField
            control={control}
            name="startTime"
            mode="time"
            label={t("common.time")}
            className="flex-[2]"
          />
        </View>
      )}
    </>
  );
}

import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Field, getFieldBoxClass } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { TextInput } from "@/components/ui/text-input";
import { FONT_FAMILIES } from "@/constants/theme";
import { HEADCOUNT_LIMITS, type ShiftFormControl } from "@/lib/shifts/shift-form";

export function HeadcountField({ control }: { control: ShiftFormControl }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: "headcount" });
  const { minimum, maximum } = HEADCOUNT_LIMITS;
  const headcount = Number.parseInt(value, 10) || 0;

  function changeHeadcount(step: number): void {
    onChange(String(Math.min(Math.max(headcount + step, minimum), maximum)));
  }

  return (
    <Field label={t("shifts.form.headcount")} error={error?.message}>
      <View className={`items-center px-1 ${getFieldBoxClass(!!error)}`}>
        <IconButton
          icon="remove"
          label={t("shifts.form.decrease")}
          isDisabled={headcount <= minimum}
          onPress={() => changeHeadcount(-1)}
        />
        <TextInput
          aria-label={t("shifts.form.headcount")}
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          maxLength={String(maximum).length}
          selectTextOnFocus
          style={{ paddingVertical: 12, textAlign: "center", fontFamily: FONT_FAMILIES.bold }}
        />
        <IconButton
          icon="add"
          label={t("shifts.form.increase")}
          isDisabled={headcount >= maximum}
          onPress={() => changeHeadcount(1)}
        />
      </View>
    </Field>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { PickerField, type PickerFieldProps } from "@/components/ui/picker-field";
import { Sheet } from "@/components/ui/sheet";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { useSheet } from "@/hooks/use-sheet";
import { useDevice } from "@/providers/device-provider";
import { useColorScheme } from "@/providers/theme-provider";
import { useSettingsStore } from "@/stores/settings-store";

export interface DateTimeFieldProps extends PickerFieldProps {
  mode: "date" | "time";
  /** "yyyy-MM-dd" or "HH:mm" on the facility's wall clock; empty while there is no value. */
  value: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { formatDate } = useFormatters();
  const language = useSettingsStore((state) => state.language);
  const colorScheme = useColorScheme();
  const today = useToday();
  const picker = useSheet();
  const isDate = mode === "date";

  return (
    <PickerField
      {...fieldProps}
      text={isDate && value ? formatDate(value) : value}
      icon={isDate ? "calendar" : "clock"}
      onPress={picker.open}
    >
      {picker.props.isOpen && (
        <DateTimePicker
          mode={mode}
          value={value || (isDate ? today : "08:00")}
          language={language}
          colorScheme={colorScheme}
          onCancel={picker.close}
          onConfirm={(newValue) => {
            picker.close();
            onChange(newValue);
          }}
          renderSheet={(input, confirmDraft) => (
            <Sheet {...picker.props} title={fieldProps.label}>
              {input}
              <Button label={t("common.done")} onPress={confirmDraft} />
            </Sheet>
          )}
        />
      )}
    </PickerField>
  );
}

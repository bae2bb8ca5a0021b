import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import type { DateTimePickerProps } from "@/device/adapters";

type Mode = DateTimePickerProps["mode"];

// The Date only carries wall-clock fields to and from the picker; its instant has no meaning.
function parseValue(mode: Mode, value: string): Date {
  return parseISO(mode === "date" ? `${value}T12:00` : `2020-01-15T${value}`);
}

function formatValue(mode: Mode, date: Date): string {
  return lightFormat(date, mode === "date" ? "yyyy-MM-dd" : "HH:mm");
}

function AndroidPicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => onConfirm(formatValue(mode, date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({
  mode,
  value,
  language,
  colorScheme,
  onConfirm,
  renderSheet,
}: DateTimePickerProps): ReactElement {
  const [draft, setDraft] = useState(value);

  return renderSheet(
    <DateTimePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={parseValue(mode, draft)}
      locale={language === "tr" ? "tr-TR" : "en-GB"}
      themeVariant={colorScheme}
      style={{ alignSelf: "center" }}
      onValueChange={(_event, date) => setDraft(formatValue(mode, date))}
    />,
    () => onConfirm(draft),
  );
}

export const PhoneDateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

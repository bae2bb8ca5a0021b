import type { ReactElement } from "react";

import type { SelectOption } from "@/components/ui/option-sheet";
import { PickerField, type PickerFieldProps } from "@/components/ui/picker-field";
import { MultiSelectSheet, SelectSheet } from "@/components/ui/select-sheet";
import { useSheet } from "@/hooks/use-sheet";

export interface SelectFieldProps<Value, Selection = Value> extends PickerFieldProps {
  options: SelectOption<Value>[];
  value: Selection;
  onChange: (value: Selection) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const sheet = useSheet();
  return (
    <PickerField
      {...fieldProps}
      text={options.find((option) => option.value === value)?.label}
      icon="chevronDown"
      onPress={sheet.open}
    >
      <SelectSheet
        {...sheet.props}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </PickerField>
  );
}

export interface MultiSelectFieldProps<Value> extends SelectFieldProps<Value, Value[]> {
  /** Replaces the list of labels while every option is selected. */
  allLabel?: string;
}

export function MultiSelectField<Value>({
  allLabel,
  options,
  value,
  onChange,
  ...fieldProps
}: MultiSelectFieldProps<Value>): ReactElement {
  const sheet = useSheet();
  const labels = options
    .filter((option) => value.includes(option.value))
    .map((option) => option.label);
  const text = allLabel && labels.length === options.length ? allLabel : labels.join(", ");
  return (
    <PickerField {...fieldProps} text={text} icon="chevronDown" onPress={sheet.open}>
      <MultiSelectSheet
        {...sheet.props}
        title={fieldProps.label}
        subtitle={fieldProps.hint}
        options={options}
        value={value}
        onChange={onChange}
      />
    </PickerField>
  );
}

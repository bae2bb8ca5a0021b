/** The shared fields, bound to react-hook-form by `control` and `name`. */
import type { ReactElement } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";

import { DateTimeField, type DateTimeFieldProps } from "@/components/ui/date-time-field";
import { Field, type FieldProps } from "@/components/ui/field";
import { SegmentedControl, type SegmentedControlProps } from "@/components/ui/segmented-control";
import {
  MultiSelectField,
  type MultiSelectFieldProps,
  SelectField,
  type SelectFieldProps,
} from "@/components/ui/select-field";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";

interface Binding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Called after the form has the new value, to update fields that depend on it. */
  onValueChange?: (value: Value) => void;
}

interface BoundProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

type Unbound<Props> = Omit<Props, "value" | "onChange" | "error">;

function useBoundProps<Values extends FieldValues, Output, Value>({
  control,
  name,
  onValueChange,
}: Binding<Values, Output, Value>): BoundProps<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: (value) => {
      field.onChange(value);
      onValueChange?.(value);
    },
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Omit<Binding<Values, Output, string>, "onValueChange"> & Unbound<TextFieldProps>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output, Value>(
  props: Binding<Values, Output, Value> & Unbound<SelectFieldProps<Value>>,
): ReactElement {
  return <SelectField {...props} {...useBoundProps(props)} />;
}

export function FormMultiSelectField<Values extends FieldValues, Output, Value>(
  props: Binding<Values, Output, Value[]> & Unbound<MultiSelectFieldProps<Value>>,
): ReactElement {
  return <MultiSelectField {...props} {...useBoundProps(props)} />;
}

export function FormDateTimeField<Values extends FieldValues, Output>(
  props: Binding<Values, Output, string> & Unbound<DateTimeFieldProps>,
): ReactElement {
  return <DateTimeField {...props} {...useBoundProps(props)} />;
}

export function FormSegmentedField<Values extends FieldValues, Output, Value>(
  props: Binding<Values, Output, Value> & Unbound<FieldProps & SegmentedControlProps<Value>>,
): ReactElement {
  const { value, onChange, error } = useBoundProps(props);
  return (
    <Field {...props} error={error}>
      <SegmentedControl
        options={props.options}
        value={value}
        onChange={onChange}
        className="min-h-[52px]"
      />
    </Field>
  );
}

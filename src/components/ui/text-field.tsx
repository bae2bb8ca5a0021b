import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Field, type FieldProps, getFieldBoxClass } from "@/components/ui/field";
import { TextInput, type TextInputProps } from "@/components/ui/text-input";

export type TextFieldProps = FieldProps & Omit<TextInputProps, "style" | "onFocus">;

const INPUT_STYLE = { paddingHorizontal: 14, paddingVertical: 12 };
const MULTILINE_STYLE = {
  ...INPUT_STYLE,
  minHeight: 96,
  maxHeight: 180,
  textAlignVertical: "top",
} as const;

export function TextField({
  label,
  hint,
  error,
  className,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className={getFieldBoxClass(!!error, isFocused)}>
        <TextInput
          aria-label={label}
          {...inputProps}
          style={inputProps.multiline ? MULTILINE_STYLE : INPUT_STYLE}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </View>
    </Field>
  );
}

export const EMAIL_INPUT_PROPS = {
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

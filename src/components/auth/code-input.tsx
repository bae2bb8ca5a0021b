import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { API_LIMITS } from "@/api/generated/limits";
import { FieldError, getFieldBoxClass } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";

export const CODE_LENGTH = API_LIMITS.CodeVerification.code.maxLength;

interface CodeInputProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One transparent input over six boxes, so that paste and autofill work as in any field. */
export function CodeInput({ value, error, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-[60px] flex-1 items-center justify-center ${getFieldBoxClass(!!error, index === value.length)}`}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t("auth.code")}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          // iOS delivers no touches to a view with an opacity below 0.01. The opacity also hides
          // the caret, since `caretHidden` would disable the paste menu on Android.
          style={[StyleSheet.absoluteFill, { opacity: 0.02, color: "transparent" }]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

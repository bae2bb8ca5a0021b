import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Field, type FieldProps, getFieldBoxClass } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";

export interface PickerFieldProps extends FieldProps {
  placeholder?: string;
  /** Shows a clear button while the field has a value. */
  onClear?: () => void;
}

interface PickerButtonProps extends PickerFieldProps {
  text: string | undefined;
  icon: IconName;
  onPress: () => void;
  /** The sheet or dialog that `onPress` opens. */
  children: ReactNode;
}

/** A field whose value is chosen elsewhere than on the keyboard. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  children,
  ...fieldProps
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const shownText = text || (placeholder ?? t("common.choose"));
  const canClear = !!text && onClear !== undefined;

  return (
    <Field {...fieldProps}>
      <View className={`items-center ${getFieldBoxClass(!!fieldProps.error)}`}>
        <Pressable
          role="button"
          aria-label={`${fieldProps.label}: ${shownText}`}
          onPress={() => onPress()}
          className={`min-h-12 flex-1 flex-row items-center gap-2 py-2 ps-3.5 active:opacity-60 ${canClear ? "pe-0" : "pe-3"}`}
        >
          <Text color={text ? "content" : "content-secondary"} numberOfLines={2} className="flex-1">
            {shownText}
          </Text>
          {!canClear && <Icon name={icon} size={20} color="content-secondary" />}
        </Pressable>
        {canClear && (
          <IconButton icon="close" variant="plain" label={t("common.clear")} onPress={onClear} />
        )}
      </View>
      {children}
    </Field>
  );
}

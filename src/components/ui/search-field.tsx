import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { TextInput } from "@/components/ui/text-input";

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = placeholder ?? t("common.search");
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-control bg-surface-inset ps-3.5">
      <Icon name="search" color="content-secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        style={{ paddingVertical: 12 }}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          variant="plain"
          label={t("common.clear")}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

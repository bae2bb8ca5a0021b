import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FieldChange } from "@/api/generated/api.schemas";
import { Text } from "@/components/ui/text";
import type { FieldTexts } from "@/hooks/use-edit-conflict";

interface FieldChangesProps {
  changes: FieldChange[];
  texts: FieldTexts;
}

/** The old and new values of an edit, under its ActivityRow. */
export function FieldChanges({ changes, texts }: FieldChangesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="ms-[42px] gap-3 rounded-card bg-surface-raised px-3.5 py-3">
      {changes.map(({ field, previousValue, newValue, isSuperseded }) => (
        <View key={field} className="gap-0.5">
          <Text variant="label">{texts.getLabel(field)}</Text>
          <Text selectable>{texts.formatValue(field, newValue)}</Text>
          <Text variant="caption" color={isSuperseded ? "warning" : "content-secondary"} selectable>
            {isSuperseded
              ? t("history.superseded")
              : t("history.previousValue", { value: texts.formatValue(field, previousValue) })}
          </Text>
        </View>
      ))}
    </View>
  );
}

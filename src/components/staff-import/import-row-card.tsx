import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { IMPORT_OUTCOME_STYLES } from "@/constants/staff";
import {
  describeImportRow,
  type ImportRow,
  type ListedOutcome,
} from "@/lib/staff-import/import-rows";

interface ImportRowCardProps {
  row: ImportRow;
  outcome: ListedOutcome;
}

export function ImportRowCard({ row, outcome }: ImportRowCardProps): ReactElement {
  const { t } = useTranslation();
  const { fullName, email } = "values" in row ? row.values : row;
  return (
    <Card className="gap-2">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="strong">{fullName || t("staffImport.noName")}</Text>
          {!!email && (
            <Text variant="caption" color="content-secondary">
              {email}
            </Text>
          )}
        </View>
        <Chip
          label={t("staffImport.row", { rowNumber: row.rowNumber })}
          tone={IMPORT_OUTCOME_STYLES[outcome].tone}
        />
      </View>
      <View className="gap-0.5">
        {describeImportRow(row, t).map((line, index) => (
          <Text key={index} variant="caption" color={outcome === "refused" ? "danger" : "content"}>
            {line}
          </Text>
        ))}
      </View>
    </Card>
  );
}

import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { IMPORT_OUTCOME_STYLES } from "@/constants/staff";

interface ImportRowCardProps {
  rowNumber: number;
  outcome: keyof typeof IMPORT_OUTCOME_STYLES;
  title: string;
  subtitle?: string | null;
  /** The row's values, its changes or the causes of its rejection. */
  lines: string[];
  children?: ReactNode;
}

export function ImportRowCard({
  rowNumber,
  outcome,
  title,
  subtitle,
  lines,
  children,
}: ImportRowCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="gap-2">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {!!subtitle && (
            <Text variant="caption" color="content-secondary">
              {subtitle}
            </Text>
          )}
        </View>
        <Chip
          label={t("staffImport.row", { rowNumber })}
          tone={IMPORT_OUTCOME_STYLES[outcome].tone}
        />
      </View>
      <View className="gap-0.5">
        {lines.map((line, index) => (
          <Text key={index} variant="caption" color={outcome === "rejected" ? "danger" : "content"}>
            {line}
          </Text>
        ))}
      </View>
      {children}
    </Card>
  );
}

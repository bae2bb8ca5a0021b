import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { IMPORT_OUTCOME_STYLES } from "@/constants/staff";
import { useFormatters } from "@/hooks/use-formatters";
import { type ImportCounts, LISTED_OUTCOMES } from "@/lib/staff-import/import-rows";

const OUTCOMES = [...LISTED_OUTCOMES, "unchanged"] as const;

export function ImportCountsRow({ counts }: { counts: ImportCounts }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View className="flex-row py-3">
      {OUTCOMES.map((outcome, index) => {
        const count = counts[`${outcome}Count`];
        const label = t(`staffImport.outcomes.${outcome}`);
        return (
          <View
            key={outcome}
            accessible
            aria-label={`${label}: ${count}`}
            className={`flex-1 items-center border-outline ${index === 0 ? "border-s-0" : "border-s"}`}
          >
            <Text
              variant="heading"
              color={count === 0 ? "content-secondary" : IMPORT_OUTCOME_STYLES[outcome].tone}
            >
              {formatNumber(count)}
            </Text>
            <Text
              variant="small"
              weight="regular"
              color="content-secondary"
              className="text-center"
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

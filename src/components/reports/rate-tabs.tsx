import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import { useRatioFormatters } from "@/hooks/reports/use-ratio-formatters";
import { getRateSeries, RATE_NAMES, type RateName, type Report } from "@/lib/reports/report";

interface RateTabsProps {
  report: Report;
  value: RateName;
  onChange: (name: RateName) => void;
}

/** The three rates of the whole range. The selected one is charted below. */
export function RateTabs({ report, value, onChange }: RateTabsProps): ReactElement {
  const { t } = useTranslation();
  const { formatRate, formatFraction } = useRatioFormatters();

  return (
    <View role="tablist" className="flex-row gap-2">
      {RATE_NAMES.map((name) => {
        const { overall } = getRateSeries(report, name);
        const isSelected = name === value;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(name)}
            className={`flex-1 rounded-card border-2 bg-surface-raised py-2.5 pe-1 ps-2.5 active:opacity-70 ${isSelected ? "border-indicator" : "border-surface-raised"}`}
          >
            <Text
              variant="caption"
              color={isSelected ? "content" : "content-secondary"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`reports.rates.${name}`)}
            </Text>
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {formatRate(overall)}
            </Text>
            <Text variant="small" weight="regular" color="content-secondary">
              {formatFraction(overall)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

interface StatusStepperProps {
  labels: string[];
  currentIndex: number;
  /** Marks the current step as an exception, such as blocked. */
  currentColor?: ColorToken;
}

export function StatusStepper({
  labels,
  currentIndex,
  currentColor,
}: StatusStepperProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();

  function getBarColor(index: number): ColorToken {
    if (index > currentIndex) return "surface-inset";
    return (index === currentIndex && currentColor) || "indicator";
  }

  return (
    <View
      accessible
      aria-label={`${t("common.status")}: ${labels[currentIndex]}`}
      className="flex-row gap-1.5"
    >
      {labels.map((label, index) => (
        <View key={label} className="flex-1 gap-1.5">
          <View
            className="h-1.5 rounded-full"
            style={{ backgroundColor: colors[getBarColor(index)] }}
          />
          <Text
            variant="small"
            numberOfLines={1}
            adjustsFontSizeToFit
            weight={index === currentIndex ? "bold" : "regular"}
            color={index === currentIndex ? currentColor : "content-secondary"}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

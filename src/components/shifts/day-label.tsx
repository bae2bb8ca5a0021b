import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";

/** The weekday above the day of the month. */
export function DayLabel({ date, color }: { date: string; color: ColorToken }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <View className="items-center">
      <Text variant="tiny" weight="medium" color={color} maxFontSizeMultiplier={1.5}>
        {formatDate(date, "EEE")}
      </Text>
      <Text variant="section" color={color} maxFontSizeMultiplier={1.5}>
        {formatDate(date, "d")}
      </Text>
    </View>
  );
}

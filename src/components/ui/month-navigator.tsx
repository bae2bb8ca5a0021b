import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { MAX_FIXED_FONT_SCALE } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { addLocalMonths } from "@/lib/dates/local-date";

interface MonthNavigatorProps {
  monthStart: string;
  onChange: (monthStart: string) => void;
}

export function MonthNavigator({ monthStart, onChange }: MonthNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon="back"
        variant="plain"
        label={t("common.previousMonth")}
        onPress={() => onChange(addLocalMonths(monthStart, -1))}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="section"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        className="shrink text-center"
      >
        {formatDate(monthStart, "LLLL yyyy")}
      </Text>
      <IconButton
        icon="chevronRight"
        variant="plain"
        label={t("common.nextMonth")}
        onPress={() => onChange(addLocalMonths(monthStart, 1))}
      />
    </View>
  );
}

import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";

interface Figure {
  label: string;
  value: number;
  color?: ComponentProps<typeof Text>["color"];
}

/** Numbers side by side, each above its label. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  const { formatNumber } = useFormatters();

  return (
    <View className="flex-row py-3">
      {figures.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${formatNumber(value, 2)}`}
          className={`flex-1 items-center border-outline ${index === 0 ? "border-s-0" : "border-s"}`}
        >
          <Text variant="heading" color={color}>
            {formatNumber(value, 2)}
          </Text>
          <Text variant="small" weight="regular" color="content-secondary" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

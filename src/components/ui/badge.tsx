import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

interface BadgeProps {
  count: number;
  /** `corner` sits on the top end corner of its parent, such as an icon button. */
  placement?: "inline" | "corner";
}

export function Badge({ count, placement = "inline" }: BadgeProps): ReactElement | null {
  if (count === 0) return null;
  const isInline = placement === "inline";
  return (
    <View
      className={`items-center justify-center rounded-full ${isInline ? "h-6 min-w-6 bg-brand px-2" : "absolute -end-1 -top-1 h-[18px] min-w-[18px] bg-danger px-1"}`}
    >
      <Text
        variant={isInline ? "small" : "tiny"}
        color={isInline ? "on-brand" : "surface-raised"}
        maxFontSizeMultiplier={1.2}
      >
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

import type { PropsWithChildren, ReactElement } from "react";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { useThemeColors } from "@/providers/theme-provider";

interface PinnedColumnProps {
  width: number;
  scrollX: SharedValue<number>;
}

/** The first cell of a row, which moves against the sideways scroll and so stays in view. */
export function PinnedColumn({
  width,
  scrollX,
  children,
}: PropsWithChildren<PinnedColumnProps>): ReactElement {
  const backgroundColor = useThemeColors()["surface-raised"];
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return (
    <Animated.View
      style={[{ width, zIndex: 1, justifyContent: "center", backgroundColor }, position]}
    >
      {children}
    </Animated.View>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useThemeColors } from "@/providers/theme-provider";

/** Fades out the content that scrolls behind the floating tab bar. */
export function TabBarBackdrop({ height }: { height: number }): ReactElement {
  const { surface } = useThemeColors();
  return (
    <View aria-hidden className="absolute bottom-0 w-full" style={{ pointerEvents: "none" }}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="tab-bar-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={surface} stopOpacity={0} />
            <Stop offset={0.5} stopColor={surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tab-bar-fade)" />
      </Svg>
    </View>
  );
}

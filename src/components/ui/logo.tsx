import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import type { ColorToken } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

/** The mark: a junction of two corridors. */
export function Logo({
  size = 30,
  color = "content",
}: {
  size?: number;
  color?: ColorToken;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <Path
        d="M11.5 3v4a4.5 4.5 0 0 1-4.5 4.5H3M20.5 3v4a4.5 4.5 0 0 0 4.5 4.5h4M11.5 29v-4a4.5 4.5 0 0 0-4.5-4.5H3M20.5 29v-4a4.5 4.5 0 0 1 4.5-4.5h4"
        fill="none"
        stroke={useThemeColors()[color]}
        strokeWidth={3.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}

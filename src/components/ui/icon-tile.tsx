import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "neutral", size = 42 }: IconTileProps): ReactElement {
  const backgroundColor = useThemeColors()[`${tone}-tint`];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.31, backgroundColor }}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

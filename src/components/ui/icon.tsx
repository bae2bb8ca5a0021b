import { SymbolView } from "expo-symbols";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { type IconName, ICONS } from "@/constants/icons";
import type { ColorToken } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

// A Material icon has padding inside its box, and an SF Symbol has none.
const SF_SYMBOL_SCALE = 0.8;

export function Icon({ name, size = 22, color = "content" }: IconProps): ReactElement {
  const tintColor = useThemeColors()[color];
  const { ios, material } = ICONS[name];

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {Platform.OS === "ios" ? (
        <SymbolView
          name={ios}
          size={size * SF_SYMBOL_SCALE}
          weight="semibold"
          tintColor={tintColor}
        />
      ) : (
        <SvgXml
          xml={`<svg viewBox="0 0 24 24">${material.body}</svg>`}
          width={size}
          height={size}
          color={tintColor}
        />
      )}
    </View>
  );
}

import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorToken, FONT_FAMILIES, MAX_FONT_SCALES, TEXT_STYLES } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorToken;
}

export function Text({
  variant = "body",
  weight,
  color = "content",
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors();
  const fontFamily = weight ? FONT_FAMILIES[weight] : TEXT_STYLES[variant].fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      // Unlike View, the native Text does not translate aria-live.
      accessibilityLiveRegion={props["aria-live"] === "polite" ? "polite" : undefined}
      style={[TEXT_STYLES[variant], { color: colors[color], fontFamily }, style]}
      {...props}
    />
  );
}

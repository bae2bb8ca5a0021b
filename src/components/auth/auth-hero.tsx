import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, G, Path } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { useThemeColors } from "@/providers/theme-provider";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";

const HEADER_HEIGHT = 76;
const RING_RADII = [88, 132, 176, 220, 264, 308];
const FULL_SCALE_HEIGHT = 160;
const MIN_CROSS_SCALE = 0.4;

export function AuthHero(): ReactElement {
  const { t } = useTranslation();
  const { brand } = useThemeColors();
  const headerBottom = useSafeAreaInsets().top + HEADER_HEIGHT;
  const isTurkish = useSettingsStore((state) => state.language === "tr");
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const centerX = width * 0.67;
  const centerY = (headerBottom + height) / 2;
  const crossScale = Math.min(1, (height - headerBottom) / FULL_SCALE_HEIGHT);
  const hasCross = crossScale >= MIN_CROSS_SCALE;

  return (
    <View
      className="flex-1"
      style={{ minHeight: headerBottom }}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <View aria-hidden className="absolute">
        <Svg width={width} height={height + 32}>
          <G transform={`translate(${centerX} ${centerY}) scale(${hasCross ? crossScale : 1})`}>
            {RING_RADII.map((radius, index) => (
              <Circle
                key={radius}
                r={radius}
                fill="none"
                stroke={brand}
                strokeWidth={1.5}
                opacity={0.4 / (index + 1)}
              />
            ))}
            {hasCross && (
              <Path d="M-40 0h80M0 -40v80" stroke={brand} strokeWidth={34} strokeLinecap="round" />
            )}
          </G>
        </Svg>
      </View>
      <View
        className="flex-row items-center gap-2.5 px-6"
        style={{ height: HEADER_HEIGHT, marginTop: headerBottom - HEADER_HEIGHT }}
      >
        <Logo color="brand" />
        <Text variant="heading" color="on-hero" className="flex-1">
          Koridor
        </Text>
        <Pressable
          role="button"
          aria-label={t("auth.switchLanguage")}
          onPress={() => updateSettings({ language: isTurkish ? "en" : "tr" })}
          className="min-h-11 justify-center active:opacity-70"
        >
          <View className="flex-row items-center gap-1.5 rounded-full bg-hero-raised px-3 py-2">
            <Icon name="language" size={16} color="on-hero" />
            <Text variant="label" color="on-hero">
              {isTurkish ? "TR" : "EN"}
            </Text>
          </View>
        </Pressable>
      </View>
    </View>
  );
}

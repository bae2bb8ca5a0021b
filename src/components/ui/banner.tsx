import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { MAX_FIXED_FONT_SCALE, type Tone } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  /** A button at the end, in place of the chevron. */
  action?: { label: string; onPress: () => void };
  /** True in a header, which does not scroll. */
  isFixed?: boolean;
}

export function Banner({
  message,
  tone = "info",
  icon = "info",
  onPress,
  action,
  isFixed,
}: BannerProps): ReactElement {
  const backgroundColor = useThemeColors()[`${tone}-tint`];
  const className = "min-h-11 flex-1 flex-row items-center gap-2.5 px-3.5 py-2.5";
  const content = (
    <>
      <Icon name={icon} color={tone} size={18} />
      <Text
        variant="label"
        color={tone}
        maxFontSizeMultiplier={action || isFixed ? MAX_FIXED_FONT_SCALE : 1.5}
        className="flex-1"
      >
        {message}
      </Text>
      {onPress && !action && <Icon name="chevronRight" color={tone} size={18} />}
    </>
  );

  return (
    <View aria-live="polite" className="flex-row rounded-tile" style={{ backgroundColor }}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${className} active:opacity-70`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="justify-center pe-3.5 ps-1 active:opacity-70"
        >
          <Text
            variant="label"
            weight="bold"
            color={tone}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            className="underline"
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

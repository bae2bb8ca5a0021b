import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

export function Banner({
  message,
  tone = "info",
  icon = "info",
  onPress,
}: BannerProps): ReactElement {
  const backgroundColor = useThemeColors()[`${tone}-tint`];
  const content = (
    <View
      aria-live="polite"
      className="min-h-11 flex-row items-center gap-2.5 rounded-tile px-3.5 py-2.5"
      style={{ backgroundColor }}
    >
      <Icon name={icon} color={tone} size={18} />
      <Text variant="label" color={tone} className="flex-1">
        {message}
      </Text>
      {onPress && <Icon name="chevronRight" color={tone} size={18} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
      {content}
    </Pressable>
  );
}

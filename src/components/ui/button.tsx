import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { ColorToken } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

interface ButtonStyle {
  className: string;
  color: ColorToken;
}

const BUTTON_VARIANTS = {
  primary: { className: "bg-brand", color: "on-brand" },
  secondary: { className: "bg-surface-inset", color: "content" },
  danger: { className: "bg-danger-tint", color: "danger" },
  plain: { className: "bg-transparent", color: "content" },
} satisfies Record<string, ButtonStyle>;

export function getButtonStyle(
  variant: keyof typeof BUTTON_VARIANTS,
  isDisabled = false,
): ButtonStyle {
  // Translucent lime is olive on a dark surface, so a disabled primary button is neutral.
  const { className, color } =
    BUTTON_VARIANTS[isDisabled && variant === "primary" ? "secondary" : variant];
  return { className: `${className} ${isDisabled ? "opacity-50" : "opacity-100"}`, color };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  size?: "regular" | "small";
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading,
  isDisabled,
  className = "",
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { color, className: variantClass } = getButtonStyle(variant, isDisabled);
  const sizeClass =
    size === "small" ? "min-h-11 rounded-full px-4" : "min-h-[54px] rounded-control px-5";

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${sizeClass} ${variantClass} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <Text
        variant="strong"
        color={color}
        maxFontSizeMultiplier={size === "small" ? 1.3 : 1.5}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

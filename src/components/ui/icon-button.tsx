import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Badge } from "@/components/ui/badge";
import { type ButtonProps, getButtonStyle } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";

interface IconButtonProps extends Pick<
  ButtonProps,
  "label" | "onPress" | "variant" | "isDisabled"
> {
  icon: IconName;
  /** `square` matches the height of a Button beside it. */
  shape?: "circle" | "square";
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "secondary",
  shape = "circle",
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { color, className } = getButtonStyle(variant, isDisabled);
  const shapeClass =
    shape === "circle" ? "h-11 w-11 rounded-full" : "h-[54px] w-[54px] rounded-control";

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center active:opacity-70 ${shapeClass} ${className}`}
    >
      <Icon name={icon} color={color} size={24} />
      <Badge count={badgeCount} placement="corner" />
    </Pressable>
  );
}

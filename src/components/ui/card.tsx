import type { ReactElement } from "react";
import { Pressable, View, type ViewProps } from "react-native";

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** Only with `onPress`. */
  onLongPress?: () => void;
  /** False for a card of ListRows, which have their own padding. */
  isPadded?: boolean;
}

export function Card({
  onPress,
  onLongPress,
  isPadded = true,
  className = "",
  ...props
}: CardProps): ReactElement {
  const cardClass = `rounded-card bg-surface-raised ${isPadded ? "p-4" : "overflow-hidden py-1"} ${className}`;
  if (!onPress) return <View className={cardClass} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={`active:opacity-70 ${cardClass}`}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-outline" />;
}

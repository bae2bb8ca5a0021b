import type { ReactElement } from "react";
import { View } from "react-native";

/** `ratio` is from 0 to 1. */
export function ProgressBar({ ratio, label }: { ratio: number; label?: string }): ReactElement {
  const percent = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
  return (
    <View
      accessible={!!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-surface-inset"
    >
      <View className="h-full rounded-full bg-indicator" style={{ width: `${percent}%` }} />
    </View>
  );
}

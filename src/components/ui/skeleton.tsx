import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Card } from "@/components/ui/card";

/** Pulses its placeholder children. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.7, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible aria-busy aria-label={t("common.loading")} style={style}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`rounded-tile bg-surface-inset ${className}`} />;
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/4" />
            <SkeletonBlock className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card className="gap-3">
        <SkeletonBlock className="h-6 w-24" />
        <SkeletonBlock className="h-7 w-4/5" />
        <SkeletonBlock className="h-4 w-full" />
        <SkeletonBlock className="h-4 w-3/5" />
      </Card>
      <Card className="gap-3">
        <SkeletonBlock className="h-4 w-2/5" />
        <SkeletonBlock className="h-16 w-full" />
      </Card>
    </Skeleton>
  );
}

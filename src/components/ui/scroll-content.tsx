import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { useScrollProps } from "@/hooks/use-scroll-props";

export function ScrollContent({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>): ReactElement {
  return (
    <ScrollView {...useScrollProps(onRefresh)}>
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}

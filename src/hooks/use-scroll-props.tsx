import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState } from "react";
import { RefreshControl, type ScrollViewProps, type ViewStyle } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, MAX_CONTENT_WIDTH, TAB_BAR_HEIGHT } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

type ScrollProps = Pick<ScrollViewProps, "refreshControl" | "keyboardShouldPersistTaps"> & {
  contentContainerStyle: ViewStyle;
};

/** The gutters, centred column, clearance of the tab bar and pull to refresh of a scroll view. */
export function useScrollProps(onRefresh?: () => Promise<unknown>): ScrollProps {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const sidePadding = GUTTER + Math.max(0, width - MAX_CONTENT_WIDTH) / 2;

  function refreshContent(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: {
      paddingLeft: sidePadding,
      paddingRight: sidePadding,
      paddingBottom: insets.bottom + GUTTER + (isInTab ? TAB_BAR_HEIGHT + 12 : 0),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors["content-secondary"]}
      />
    ),
  };
}

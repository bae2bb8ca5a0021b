import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { GUTTER } from "@/constants/theme";

interface ScrollToEndButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function ScrollToEndButton({ unreadCount, onPress }: ScrollToEndButtonProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{ position: "absolute", bottom: 12, right: GUTTER }}
    >
      <View className="rounded-full" style={{ boxShadow: "0 4px 12px rgba(0, 0, 0, 0.18)" }}>
        <IconButton
          icon="chevronDown"
          label={t("chat.scrollToEnd")}
          badgeCount={unreadCount}
          onPress={onPress}
        />
      </View>
    </KeyboardStickyView>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";

interface SkippedMessagesBannerProps {
  onShow: () => void;
  onMarkRead: () => void;
}

export function SkippedMessagesBanner({
  onShow,
  onMarkRead,
}: SkippedMessagesBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute top-0 w-full max-w-content self-center px-5">
      <Banner
        icon="arrowUp"
        message={t("chat.skippedMessages")}
        onPress={onShow}
        action={{ label: t("chat.markAllRead"), onPress: onMarkRead }}
      />
    </View>
  );
}

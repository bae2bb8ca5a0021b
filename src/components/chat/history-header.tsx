import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Button } from "@/components/ui/button";
import type { OlderMessages } from "@/hooks/chat/use-message-history";
import { useThemeColors } from "@/providers/theme-provider";

/** The top of a history that continues on the server. */
export function HistoryHeader({ hasFailed, loadPage }: OlderMessages): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="min-h-14 items-center justify-center pb-3">
      {hasFailed ? (
        <Button
          label={t("chat.loadOlder")}
          icon="retry"
          variant="secondary"
          size="small"
          onPress={loadPage}
        />
      ) : (
        <ActivityIndicator aria-label={t("common.loading")} color={colors["content-secondary"]} />
      )}
    </View>
  );
}

import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { apiStore } from "@/api/client";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { listStoredUserIds } from "@/offline/stored-users";

/** Names the server that the user entered. A build with its own address shows nothing. */
export function ServerAddressRow(): ReactElement | null {
  const { t } = useTranslation();
  const { baseUrl, isBaseUrlFixed } = useStore(apiStore);
  const [canChange, setCanChange] = useState(false);

  // Another server could name a stored user's id, and so open that user's data and outbox.
  useEffect(() => {
    if (!isBaseUrlFixed) void listStoredUserIds().then((ids) => setCanChange(ids.length === 0));
  }, [isBaseUrlFixed]);

  if (isBaseUrlFixed) return null;
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="caption" color="content-secondary" className="flex-1">
        {t("auth.server.current", { host: baseUrl.replace("https://", "") })}
      </Text>
      {canChange && (
        <Button
          label={t("auth.server.change")}
          variant="secondary"
          size="small"
          onPress={() => apiStore.setState({ baseUrl: "" })}
        />
      )}
    </View>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useUserSession } from "@/providers/user-session-provider";

export function UnreadableEntriesCard({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useUserSession();
  const acknowledge = useAction(() => outbox.removeUnreadableEntries());

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="error" tone="danger" />
        <Text variant="strong" className="flex-1">
          {t("outbox.unreadableChanges", { count })}
        </Text>
      </View>
      <Text color="content-secondary">{t("outbox.unreadableMessage", { count })}</Text>
      <Button
        label={t("outbox.unreadableAcknowledge")}
        size="small"
        className="self-end"
        onPress={acknowledge.runAction}
      />
    </Card>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useMessageText } from "@/hooks/chat/use-message-text";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { ChatMessage } from "@/lib/chat/chat-messages";

export function DaySeparator({ localDate }: { localDate: string }): ReactElement {
  const { formatDay } = useFormatters();
  const now = useNow();
  return (
    <View className="items-center pb-3 pt-1">
      <Chip label={formatDay(localDate, now)} />
    </View>
  );
}

export function UnreadSeparator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 pb-3">
      <View className="h-px flex-1 bg-outline" />
      <Text variant="label" color="content-secondary">
        {t("chat.newMessages")}
      </Text>
      <View className="h-px flex-1 bg-outline" />
    </View>
  );
}

export function GapSeparator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center pb-3">
      <Chip tone="warning" icon="sync" label={t("chat.missingMessages")} />
    </View>
  );
}

export function GroupEvent({ message }: { message: ChatMessage }): ReactElement {
  const getMessageText = useMessageText();
  return (
    <Text variant="caption" color="content-secondary" className="px-4 pb-3 text-center">
      {getMessageText(message)}
    </Text>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { ConversationAvatar } from "@/components/chat/conversation-avatar";
import { IconButton } from "@/components/ui/icon-button";
import { BackButton } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { MAX_FIXED_FONT_SCALE } from "@/constants/theme";
import { useConversationSubtitle } from "@/hooks/chat/use-conversation-subtitle";
import { getConversationTitle } from "@/lib/chat/conversation-rules";
import { useDirectory } from "@/providers/directory-provider";

export function ConversationHeader({
  conversation,
}: {
  conversation: ConversationRead;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getConversationTitle(conversation, useDirectory());
  const subtitle = useConversationSubtitle(conversation);

  return (
    <>
      <BackButton />
      <Pressable
        role="button"
        aria-label={`${t("chat.details")}: ${title}`}
        onPress={() =>
          navigation.navigate("ConversationDetails", { conversationId: conversation.id })
        }
        className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        <ConversationAvatar conversation={conversation} size={42} />
        <View className="flex-1">
          <Text
            role="heading"
            variant="section"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            color="content-secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {subtitle}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="search"
        label={t("chat.search.title")}
        onPress={() => navigation.navigate("MessageSearch", { conversationId: conversation.id })}
      />
    </>
  );
}

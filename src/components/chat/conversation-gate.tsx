import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { convertToAppError } from "@/api/errors";
import type { ConversationRead } from "@/api/generated/api.schemas";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { useConversation } from "@/hooks/chat/use-conversations";

interface ConversationGateProps {
  conversationId: string;
  children: (conversation: ConversationRead) => ReactElement;
}

/** Membership decides access to a chat, so the general no-access text about roles would mislead. */
export function ConversationGate({
  conversationId,
  children,
}: ConversationGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useConversation(conversationId);
  const title = t("common.tabs.Chat");

  if (query.error && convertToAppError(query.error).code === "forbidden") {
    return (
      <Screen title={title}>
        <EmptyState
          icon="lock"
          tone="neutral"
          title={t("chat.noAccess.title")}
          message={t("chat.noAccess.message")}
          action={{
            label: t("chat.noAccess.action"),
            onPress: () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Chat" })),
          }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={title} query={query}>
      {children}
    </QueryScreen>
  );
}

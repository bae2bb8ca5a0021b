import { StackActions, useNavigation } from "@react-navigation/native";

import { openDirectConversation } from "@/api/generated/api";
import { type Action, useAction } from "@/hooks/use-action";
import { getPeerId } from "@/lib/chat/conversation-rules";
import { getCachedConversations, storeConversation } from "@/offline/chat/chat-cache";
import { useUserSession } from "@/providers/user-session-provider";

/** An existing chat opens offline too; the first one with a person needs a connection. */
export function useOpenDirectChat(
  stackAction: "push" | "replace" = "push",
): Action<[staffId: string]> {
  const session = useUserSession();
  const navigation = useNavigation();

  return useAction(async (staffId: string) => {
    const conversation =
      getCachedConversations(session).find(
        (other) => getPeerId(other, session.staffId) === staffId,
      ) ?? (await openDirectConversation({ staffId }));
    storeConversation(session, conversation);
    navigation.dispatch(
      StackActions[stackAction]("Conversation", { conversationId: conversation.id }),
    );
  });
}

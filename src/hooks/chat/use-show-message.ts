import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { MessageRead } from "@/api/generated/api.schemas";
import { getStartCursor } from "@/lib/chat/message-history";
import { getCachedMessages } from "@/offline/chat/chat-cache";
import { useUserSession } from "@/providers/user-session-provider";

const HIGHLIGHT_DURATION_MS = 2000;

/** Shows a message in its conversation or, if the phone has not loaded that far, on its own screen. */
export function useShowMessage(conversationId: string): (sequenceNumber: number) => void {
  const session = useUserSession();
  const navigation = useNavigation();

  return (sequenceNumber) => {
    const params = { conversationId, sequenceNumber };
    const isLoaded =
      sequenceNumber > (getStartCursor(getCachedMessages(session, conversationId)) ?? 0);
    if (isLoaded) navigation.dispatch(StackActions.popTo("Conversation", params));
    else navigation.navigate("EarlierMessages", params);
  };
}

/** Returns the id of the message that the route names, for as long as it is highlighted. */
export function useTargetMessageId(
  conversationId: string,
  history: MessageRead[],
  targetNumber: number | undefined,
): string | undefined {
  const navigation = useNavigation();
  const targetId = history.find(({ sequenceNumber }) => sequenceNumber === targetNumber)?.id;
  const isEarlier = targetNumber !== undefined && targetNumber <= (getStartCursor(history) ?? 0);

  useEffect(() => {
    const clearTarget = (): void =>
      navigation.dispatch(CommonActions.setParams({ sequenceNumber: undefined }));
    if (isEarlier) {
      clearTarget();
      navigation.navigate("EarlierMessages", { conversationId, sequenceNumber: targetNumber });
    }
    if (!targetId) return undefined;
    const timer = setTimeout(clearTarget, HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [navigation, conversationId, targetId, targetNumber, isEarlier]);

  return targetId;
}

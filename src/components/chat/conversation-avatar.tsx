import type { ReactElement } from "react";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { Avatar } from "@/components/ui/avatar";
import { IconTile } from "@/components/ui/icon-tile";
import { CONVERSATION_STYLES } from "@/constants/chat";
import { getPeerId } from "@/lib/chat/conversation-rules";
import { useUserSession } from "@/providers/user-session-provider";

interface ConversationAvatarProps {
  conversation: ConversationRead;
  size: number;
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactElement {
  const { staffId } = useUserSession();
  if (conversation.kind === "direct") {
    return <Avatar staffId={getPeerId(conversation, staffId)} size={size} />;
  }
  return <IconTile {...CONVERSATION_STYLES[conversation.kind]} size={size} />;
}

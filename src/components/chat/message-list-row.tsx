import type { ReactElement } from "react";
import { View } from "react-native";

import type { ConversationRead } from "@/api/generated/api.schemas";
import {
  DaySeparator,
  GapSeparator,
  GroupEvent,
  UnreadSeparator,
} from "@/components/chat/message-separators";
import { OwnMessage } from "@/components/chat/own-message";
import { ReceivedMessage } from "@/components/chat/received-message";
import { getDelivery } from "@/lib/chat/conversation-rules";
import type { MessageRow } from "@/lib/chat/message-rows";
import { useDirectory } from "@/providers/directory-provider";

interface MessageListRowProps {
  row: MessageRow;
  conversation: ConversationRead;
  isHighlighted: boolean;
  onShowDetails: (messageId: string) => void;
}

export function MessageListRow({
  row,
  conversation,
  isHighlighted,
  onShowDetails,
}: MessageListRowProps): ReactElement {
  const directory = useDirectory();
  const isDirect = conversation.kind === "direct";

  switch (row.type) {
    case "day":
      return <DaySeparator localDate={row.localDate} />;
    case "unread":
      return <UnreadSeparator />;
    case "gap":
      return <GapSeparator />;
    case "event":
      return <GroupEvent message={row.message} />;
    case "bubble": {
      const props = { ...row, isDirect, onShowDetails };
      return (
        <View className={row.isLastInGroup ? "pb-[9px]" : "pb-0"}>
          <View
            className={`-mx-5 px-5 py-[1.5px] ${isHighlighted ? "bg-lime-tint" : "bg-transparent"}`}
          >
            {row.message.senderId === directory.currentStaff.id ? (
              <OwnMessage {...props} {...getDelivery(conversation, row.message, directory)} />
            ) : (
              <ReceivedMessage {...props} />
            )}
          </View>
        </View>
      );
    }
  }
}

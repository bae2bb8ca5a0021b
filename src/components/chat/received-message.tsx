import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { MessageBubble } from "@/components/chat/message-bubble";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import type { BubbleRow } from "@/lib/chat/message-rows";

export interface MessageProps extends BubbleRow {
  isDirect: boolean;
  onShowDetails: (messageId: string) => void;
}

const AVATAR_SIZE = 30;

/** A direct chat has one other sender, so it omits the name and the avatar. */
export const ReceivedMessage = memo(function ReceivedMessage({
  message,
  isFirstInGroup,
  isLastInGroup,
  isDirect,
  onShowDetails,
}: MessageProps): ReactElement {
  const getStaffName = useStaffName();
  const time = useFormatters().formatTime(message.sentAt);
  const header = isFirstInGroup && !isDirect && (
    <View className="flex-row gap-1">
      <Text variant="small" color="content-secondary" numberOfLines={1} className="shrink">
        {getStaffName(message.senderId)}
      </Text>
      <Text variant="small" weight="regular" color="content-secondary" className="shrink-0">
        · {time}
      </Text>
    </View>
  );

  return (
    <>
      <View className="flex-row items-end gap-2">
        {!isDirect && (
          <View style={{ width: AVATAR_SIZE }}>
            {isLastInGroup && <Avatar staffId={message.senderId} size={AVATAR_SIZE} />}
          </View>
        )}
        <MessageBubble
          message={message}
          isOwn={false}
          isFirstInGroup={isFirstInGroup}
          header={header}
          onShowDetails={() => onShowDetails(message.id)}
        />
      </View>
      {isDirect && isLastInGroup && (
        <Text variant="caption" color="content-secondary" className="pt-1">
          {time}
        </Text>
      )}
    </>
  );
});

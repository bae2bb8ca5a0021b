import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { DELIVERY_STYLES } from "@/constants/chat";
import type { Delivery } from "@/lib/chat/conversation-rules";

interface DeliveryLineProps extends Delivery {
  time: string;
  isDirect: boolean;
  onPress: () => void;
}

const HIT_SLOP = { top: 10, bottom: 12, left: 12, right: 12 };

/** The status under one's own message. */
export function DeliveryLine({
  status,
  readerCount,
  time,
  isDirect,
  onPress,
}: DeliveryLineProps): ReactElement {
  const { t } = useTranslation();
  const readLabel = isDirect
    ? t("chat.delivery.read", { time })
    : t("chat.delivery.readBy", { time, readerCount });
  const label =
    status === "readBySome" || status === "readByAll"
      ? readLabel
      : t(`chat.delivery.${status}`, { time });

  return (
    <Pressable
      role="button"
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      className="flex-row items-center gap-1 pt-1 active:opacity-60"
    >
      <Icon {...DELIVERY_STYLES[status]} size={15} />
      <Text
        variant={status === "failed" ? "label" : "caption"}
        color={status === "failed" ? "danger" : "content-secondary"}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}

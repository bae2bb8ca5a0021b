import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { MessageQuote } from "@/api/generated/api.schemas";
import { Text } from "@/components/ui/text";
import { useShowMessage } from "@/hooks/chat/use-show-message";
import { useStaffName } from "@/hooks/use-staff-name";

interface QuoteProps {
  quote: MessageQuote;
  isOnBrand?: boolean;
}

export function QuoteContent({ quote, isOnBrand }: QuoteProps): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const textColor = isOnBrand ? "on-brand" : "content";

  return (
    <View
      className={`shrink border-s-[3px] ps-2 ${isOnBrand ? "border-on-brand" : "border-content-secondary"}`}
    >
      <Text variant="small" color={textColor} numberOfLines={1}>
        {getStaffName(quote.senderId)}
      </Text>
      <Text variant="caption" color={isOnBrand ? textColor : "content-secondary"} numberOfLines={2}>
        {quote.isDeleted ? t("chat.deletion.deleted") : quote.body || t("chat.attachment")}
      </Text>
    </View>
  );
}

/** The quote in a reply's bubble, which jumps to the quoted message. */
export function QuoteLink({
  conversationId,
  ...quoteProps
}: QuoteProps & { conversationId: string }): ReactElement {
  const showMessage = useShowMessage(conversationId);

  return (
    <Pressable
      role="link"
      onPress={() => showMessage(quoteProps.quote.sequenceNumber)}
      className="min-h-11 justify-center active:opacity-60"
    >
      <QuoteContent {...quoteProps} />
    </Pressable>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Footer } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { getDrafts, saveDraft } from "@/offline/chat/chat-drafts";
import { useUserSession } from "@/providers/user-session-provider";

/** Replaces the composer. A draft from before the deactivation can be copied and deleted. */
export function InactivePeerFooter({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const session = useUserSession();
  const [draft, setDraft] = useState(() => getDrafts(session)[conversationId]);

  function deleteDraft(): void {
    saveDraft(session, conversationId, "");
    setDraft(undefined);
  }

  return (
    <Footer>
      <View className="flex-1 gap-3">
        <Text color="content-secondary" className="text-center">
          {t("chat.inactivePeer")}
        </Text>
        {!!draft && (
          <View className="flex-row items-center gap-3 rounded-control bg-surface-inset p-3">
            <Text selectable numberOfLines={4} className="flex-1">
              {draft}
            </Text>
            <Button
              label={t("chat.discardDraft")}
              variant="danger"
              size="small"
              onPress={deleteDraft}
            />
          </View>
        )}
      </View>
    </Footer>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ConversationRead } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { useSetMuted } from "@/hooks/chat/use-group-mutations";
import { useAction } from "@/hooks/use-action";

export function MuteCard({ conversation }: { conversation: ConversationRead }): ReactElement {
  const { t } = useTranslation();
  const muting = useAction(useSetMuted(conversation.id));

  return (
    <Card isPadded={false}>
      <SwitchRow
        icon="bellOff"
        title={t("chat.mute.action")}
        description={t(conversation.kind === "direct" ? "chat.mute.directHint" : "chat.mute.hint")}
        value={conversation.isMuted}
        onChange={muting.runAction}
      />
    </Card>
  );
}

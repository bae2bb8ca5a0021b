import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useVisibleOutboxEntries } from "@/hooks/outbox/use-outbox";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useSessionActions } from "@/providers/session-provider";

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { endSession } = useSessionActions();
  const count = useVisibleOutboxEntries().length;

  const signOut = useConfirmedAction(endSession, {
    title: t("settings.signOutTitle"),
    message: count > 0 ? t("settings.signOutUnsent", { count }) : t("settings.signOutMessage"),
    confirmLabel: t(count > 0 ? "settings.signOutAndDiscard" : "settings.signOut"),
    isDestructive: true,
  });

  return (
    <Button
      label={t("settings.signOut")}
      icon="signOut"
      variant="danger"
      className="mt-2"
      onPress={signOut.runAction}
    />
  );
}

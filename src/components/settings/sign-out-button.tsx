import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useVisibleOutboxEntries } from "@/hooks/outbox/use-outbox";
import { useAction } from "@/hooks/use-action";
import { useSessionActions } from "@/providers/session-provider";
import { useConfirmation } from "@/providers/sheet-provider";

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { endSession } = useSessionActions();
  const count = useVisibleOutboxEntries().length;

  const signOut = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("settings.signOutTitle"),
      message: count > 0 ? t("settings.signOutUnsent", { count }) : t("settings.signOutMessage"),
      confirmLabel: t(count > 0 ? "settings.signOutAndDiscard" : "settings.signOut"),
      isDestructive: true,
    });
    if (isConfirmed) await endSession();
  });

  return (
    <Button
      label={t("settings.signOut")}
      icon="signOut"
      variant="danger"
      className="mt-2"
      onPress={signOut.run}
    />
  );
}

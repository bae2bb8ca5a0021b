import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useVisibleOutboxEntries } from "@/hooks/outbox/use-outbox";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useSessionActions } from "@/providers/session-provider";

export function LockButton(): ReactElement {
  const { t } = useTranslation();
  const { lockNow } = useSessionActions();
  const count = useVisibleOutboxEntries().length;

  const lock = useConfirmedAction(async () => lockNow(), {
    title: t("auth.lock.title"),
    message: count > 0 ? t("auth.lock.unsent", { count }) : t("auth.lock.message"),
    confirmLabel: t("auth.lock.confirm"),
  });

  return <IconButton icon="lock" label={t("auth.lock.open")} onPress={lock.runAction} />;
}

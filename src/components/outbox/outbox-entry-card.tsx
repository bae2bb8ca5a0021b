import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip, PendingChip } from "@/components/ui/chip";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { joinDetails } from "@/lib/text";
import { describeEntry } from "@/offline/outbox/describe-entry";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import { useUserSession } from "@/providers/user-session-provider";

export function OutboxEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const session = useUserSession();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const { icon, action, subject, text, reason } = describeEntry(session, entry);
  const isPending = entry.state === "pending";

  const retry = useAction(() => session.outbox.retryEntry(entry));
  const discard = useConfirmedAction(() => session.outbox.removeEntries([entry]), {
    title: t("outbox.discardTitle"),
    message: t("outbox.discardMessage"),
    confirmLabel: t("outbox.discardConfirm"),
    isDestructive: true,
  });

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={isPending ? "warning" : "danger"} />
        <View className="flex-1">
          <Text variant="strong">{subject ?? action}</Text>
          <Text variant="caption" color="content-secondary">
            {joinDetails(subject && action, formatDateTime(entry.item.updatedAt, now))}
          </Text>
        </View>
      </View>
      {!!text && (
        <View className="rounded-tile bg-surface-inset p-3">
          <Text selectable>{text}</Text>
        </View>
      )}
      {!isPending && (
        <Text variant="caption" weight="medium" color="danger">
          {reason}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {isPending ? (
          <PendingChip />
        ) : (
          <Chip tone="danger" label={t(`outbox.states.${entry.state}`)} />
        )}
        <View className="flex-row gap-2">
          <Button
            label={t("outbox.discard")}
            variant="secondary"
            size="small"
            onPress={discard.runAction}
          />
          {!isPending && (
            <Button label={t("common.retry")} size="small" onPress={retry.runAction} />
          )}
        </View>
      </View>
    </Card>
  );
}

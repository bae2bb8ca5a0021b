import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip, PendingChip } from "@/components/ui/chip";
import type { Confirmation } from "@/components/ui/confirm-sheet";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { joinDetails } from "@/lib/text";
import { describeEntry } from "@/offline/outbox/describe-entry";
import { listDependentEntries } from "@/offline/outbox/outbox-dependencies";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import { useUserSession } from "@/providers/user-session-provider";

export function OutboxEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useUserSession();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const { icon, action, subject, text, reason, editRoute } = describeEntry(session, entry);
  const isPending = entry.state === "pending";
  const canEdit = editRoute !== undefined && entry.error !== undefined;

  const retry = useAction(() => session.outbox.retryEntry(entry));
  const discard = useConfirmedAction(
    () => session.outbox.discardEntry(entry),
    buildDiscardQuestion,
  );

  function buildDiscardQuestion(): Confirmation {
    const dependents = listDependentEntries(session.outbox.entries, entry);
    const count = dependents.length;
    const actions = new Set(dependents.map((other) => describeEntry(session, other).action));
    return {
      title: t("outbox.discardTitle"),
      message:
        count > 0
          ? t("outbox.discardWithDependents", { count, actions: [...actions].join(", ") })
          : t("outbox.discardMessage"),
      confirmLabel:
        count > 0 ? t("outbox.discardAll", { count: count + 1 }) : t("outbox.discardConfirm"),
      isDestructive: true,
    };
  }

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
        <View className="ms-auto max-w-full flex-row flex-wrap justify-end gap-2">
          <Button
            label={t("outbox.discard")}
            variant="secondary"
            size="small"
            onPress={discard.runAction}
          />
          {!isPending && (
            <Button
              label={t("common.retry")}
              variant={canEdit ? "secondary" : "primary"}
              size="small"
              onPress={retry.runAction}
            />
          )}
          {canEdit && (
            <Button
              label={t("outbox.edit")}
              size="small"
              onPress={() =>
                navigation.dispatch(CommonActions.navigate(editRoute.name, editRoute.params))
              }
            />
          )}
        </View>
      </View>
    </Card>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";

interface ActivityTimeProps {
  at: string;
  isPending?: boolean;
}

function ActivityTime({ at, isPending }: ActivityTimeProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  return (
    <Text variant="caption" color={isPending ? "warning" : "content-secondary"}>
      {isPending ? t("outbox.waiting") : formatRecentTime(at, now)}
    </Text>
  );
}

/** One line of a record's history, with the note that came with it. */
export function ActivityRow({
  icon,
  summary,
  note,
  ...time
}: ActivityTimeProps & { icon: IconName; summary: string; note?: string | null }): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <View className="h-8 w-8 items-center justify-center rounded-full bg-surface-inset">
        <Icon name={icon} size={16} />
      </View>
      <View className="flex-1 gap-1">
        <View className="min-h-8 flex-row flex-wrap content-center items-center gap-x-2">
          <Text variant="caption" color="content-secondary" className="min-w-40 flex-1">
            {summary}
          </Text>
          <ActivityTime {...time} />
        </View>
        {!!note && (
          <View className="rounded-card bg-surface-raised px-3.5 py-3">
            <Text selectable>{note}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

export function CommentRow({
  authorId,
  text,
  ...time
}: ActivityTimeProps & { authorId: string; text: string }): ReactElement {
  const getStaffName = useStaffName();
  return (
    <View className="flex-row gap-2.5">
      <Avatar staffId={authorId} size={32} />
      <View className="flex-1 gap-0.5 rounded-card bg-surface-raised px-3.5 py-3">
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="label" className="min-w-36 flex-1">
            {getStaffName(authorId)}
          </Text>
          <ActivityTime {...time} />
        </View>
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}

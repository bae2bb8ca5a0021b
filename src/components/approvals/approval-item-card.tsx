import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PendingApproval } from "@/api/generated/api.schemas";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { APPROVAL_STYLES } from "@/constants/approvals";
import { useApprovalSummary } from "@/hooks/approvals/use-approval-summary";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { getLocalDate } from "@/lib/dates/time-zone";
import { useDirectory } from "@/providers/directory-provider";

const URGENCY_THRESHOLD_MS = 24 * 60 * 60_000;

export function ApprovalItemCard({ approval }: { approval: PendingApproval }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const { formatDay } = useFormatters();
  const now = useNow();
  const { title, description, requesterId, openDetail } = useApprovalSummary(approval);
  const { kind, dueAt } = approval;
  const day = formatDay(getLocalDate(dueAt, timeZone), now);
  const isUrgent = Date.parse(dueAt) - now < URGENCY_THRESHOLD_MS;

  return (
    <Card testID="approval-card" className="gap-2.5" onPress={openDetail}>
      <View className="flex-row items-center gap-3">
        <IconTile {...APPROVAL_STYLES[kind]} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="content-secondary">
            {description}
          </Text>
        </View>
        <Avatar staffId={requesterId} size={30} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Chip label={t(`approvals.kinds.${kind}`)} />
        <Text
          variant={isUrgent ? "label" : "caption"}
          color={isUrgent ? "danger" : "content-secondary"}
        >
          {t(kind === "privacy_request" ? "approvals.dueOn" : "approvals.startsOn", { day })}
        </Text>
      </View>
    </Card>
  );
}

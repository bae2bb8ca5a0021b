import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { InviteOverview } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { INVITE_TONES } from "@/lib/invites/invite-texts";

const STATUSES = ["sent", "queued", "failed"] as const;

export function InviteSummaryCard({ overview }: { overview: InviteOverview }): ReactElement {
  const { t } = useTranslation();
  const totalCount = overview.sentCount + overview.queuedCount + overview.failedCount;

  return (
    <Card className="gap-3">
      <View className="flex-row">
        {STATUSES.map((status) => {
          const count = overview[`${status}Count`];
          return (
            <View key={status} accessible className="flex-1 items-center">
              <Text
                variant="heading"
                color={count > 0 ? INVITE_TONES[status] : "content-secondary"}
              >
                {count}
              </Text>
              <Text variant="caption" color="content-secondary">
                {t(`invites.statuses.${status}`)}
              </Text>
            </View>
          );
        })}
      </View>
      <ProgressBar
        ratio={totalCount > 0 ? overview.sentCount / totalCount : 1}
        label={t("invites.statuses.sent")}
      />
      <Text variant="caption" color="content-secondary">
        {t("invites.summaryNote")}
      </Text>
    </Card>
  );
}

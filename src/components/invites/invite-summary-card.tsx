import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { InviteOverview } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { FigureRow } from "@/components/ui/figure-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { INVITE_TONES } from "@/lib/invites/invite-texts";

const STATUSES = ["sent", "queued", "failed"] as const;

export function InviteSummaryCard({ overview }: { overview: InviteOverview }): ReactElement {
  const { t } = useTranslation();
  const totalCount = overview.sentCount + overview.queuedCount + overview.failedCount;

  return (
    <Card isPadded={false}>
      <FigureRow
        figures={STATUSES.map((status) => {
          const value = overview[`${status}Count`];
          const color = value > 0 ? INVITE_TONES[status] : "content-secondary";
          return { label: t(`invites.statuses.${status}`), value, color };
        })}
      />
      <View className="gap-3 px-4 pb-3">
        <ProgressBar
          ratio={totalCount > 0 ? overview.sentCount / totalCount : 1}
          label={t("invites.statuses.sent")}
        />
        <Text variant="caption" color="content-secondary">
          {t("invites.summaryNote")}
        </Text>
      </View>
    </Card>
  );
}

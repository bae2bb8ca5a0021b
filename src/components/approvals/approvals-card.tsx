import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useApprovals } from "@/hooks/approvals/use-approvals";
import { useAwaitingRequests } from "@/hooks/cover/use-awaiting-requests";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

/** Home's summary of what waits for a decision. Renders nothing while nothing does. */
export function ApprovalsCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManagerOrAdmin } = useDirectory();
  // These have a card of their own on Home.
  const coverIds = useAwaitingRequests().map(({ id }) => id);
  const { data, error, kindCounts, totalCount } = useApprovals(coverIds);

  function describeCounts(): string {
    if (!data) return t("common.states.loadFailed");
    return joinDetails(
      ...kindCounts.map(({ kind, count }) => t(`approvals.counts.${kind}`, { count })),
    );
  }

  const hasContent = data ? totalCount > 0 : !!error;
  if (!isManagerOrAdmin || !hasContent) return null;
  return (
    <Card className="flex-row items-center gap-3" onPress={() => navigation.navigate("Approvals")}>
      <IconTile icon="approval" tone={totalCount > 0 ? "warning" : "neutral"} />
      <View className="flex-1">
        <Text variant="strong">{t("approvals.waiting")}</Text>
        <Text variant="caption" color="content-secondary">
          {describeCounts()}
        </Text>
      </View>
      <Badge count={totalCount} />
    </Card>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MaintenancePlanRead } from "@/api/generated/api.schemas";
import { AssetRow } from "@/components/assets/asset-row";
import { AssetHeader } from "@/components/maintenance/asset-header";
import { Card, Divider } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useAssetLabel } from "@/hooks/assets/use-asset-labels";
import { useIntervalText } from "@/hooks/plans/use-interval-text";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { joinDetails } from "@/lib/text";

interface PlanProps {
  plan: MaintenancePlanRead;
}

function PlanSchedule({ plan }: PlanProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const now = useNow();
  const getIntervalText = useIntervalText();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Chip
        label={joinDetails(
          plan.isCalibration && t("assets.calibration.title"),
          getIntervalText(plan),
        )}
        icon="repeat"
        tone={plan.isActive ? "lime" : "neutral"}
      />
      {plan.isActive ? (
        <Text variant="caption" color="content-secondary">
          {t("plans.nextJobDay", { day: formatDay(plan.nextDue, now) })}
        </Text>
      ) : (
        <Chip label={t("plans.paused")} icon="pause" tone="warning" />
      )}
    </View>
  );
}

export function PlanCard({ plan }: PlanProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      className="gap-2.5"
      onPress={() => navigation.navigate("PlanDetail", { planId: plan.id })}
    >
      <AssetHeader record={plan} />
      <PlanSchedule plan={plan} />
    </Card>
  );
}

export function PlanSummaryCard({ plan }: PlanProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const asset = useAssetLabel(plan.assetId).data;
  return (
    <Card className="gap-3">
      {asset ? (
        <AssetRow
          asset={asset}
          isPadded={false}
          onPress={() => navigation.navigate("AssetDetail", { assetId: asset.id })}
        />
      ) : (
        <AssetHeader record={plan} isHeading />
      )}
      {plan.description !== "" && <Text selectable>{plan.description}</Text>}
      <Divider />
      <PlanSchedule plan={plan} />
      {plan.leadDays > 0 && (
        <Text variant="caption" color="content-secondary">
          {t("plans.opensAhead", { count: plan.leadDays })}
        </Text>
      )}
    </Card>
  );
}

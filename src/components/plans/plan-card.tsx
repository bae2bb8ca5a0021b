import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MaintenancePlanRead } from "@/api/generated/api.schemas";
import { AssetHeader } from "@/components/maintenance/asset-header";
import { Card, Divider } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";

interface PlanProps {
  plan: MaintenancePlanRead;
}

function PlanSchedule({ plan }: PlanProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const now = useNow();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Chip
        label={t("plans.everyInterval", { count: plan.intervalDays })}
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
  return (
    <Card className="gap-3">
      <AssetHeader record={plan} isHeading />
      {plan.description !== "" && <Text selectable>{plan.description}</Text>}
      <Divider />
      <PlanSchedule plan={plan} />
    </Card>
  );
}

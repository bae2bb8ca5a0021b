import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AvatarStack } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

export function AwayTodayCard({ staffIds }: { staffIds: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible testID="away-today" className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="label" color="content-secondary">
          {t("leave.timeOff.today")}
        </Text>
        <Text variant="heading">
          {staffIds.length > 0
            ? t("common.people", { count: staffIds.length })
            : t("leave.timeOff.nobody")}
        </Text>
      </View>
      <AvatarStack staffIds={staffIds} size={34} maxCount={4} />
    </Card>
  );
}

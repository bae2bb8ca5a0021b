import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TabScreen } from "@/components/ui/screen";

/** The gap between the actions is narrow, so that the English title fits beside three of them. */
export function MaintenanceTabScreen({
  actions,
  ...screenProps
}: Omit<ComponentProps<typeof TabScreen>, "title">): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen
      {...screenProps}
      title={t("common.tabs.Maintenance")}
      actions={<View className="flex-row gap-1">{actions}</View>}
    />
  );
}

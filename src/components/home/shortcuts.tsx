import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useDirectory } from "@/providers/directory-provider";

const SHORTCUTS = {
  FaultReport: { labelKey: "home.shortcuts.reportFault", icon: "fault", tone: "danger" },
  Leave: { labelKey: "home.shortcuts.leave", icon: "leave", tone: "success" },
  StaffDirectory: { labelKey: "home.shortcuts.staff", icon: "people", tone: "info" },
  Reports: { labelKey: "reports.title", icon: "reports", tone: "violet" },
  Settings: { labelKey: "settings.title", icon: "settings", tone: "violet" },
} as const;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastRouteName = useDirectory().isManagerOrAdmin ? "Reports" : "Settings";
  const routeNames = ["FaultReport", "Leave", "StaffDirectory", lastRouteName] as const;

  return (
    <View className="flex-row gap-2">
      {routeNames.map((routeName) => {
        const { labelKey, ...tile } = SHORTCUTS[routeName];
        return (
          <Card
            key={routeName}
            isPadded={false}
            className="flex-1"
            onPress={() => navigation.navigate(routeName)}
          >
            <View className="items-center gap-1.5 py-1.5">
              <IconTile {...tile} />
              <Text variant="small" maxFontSizeMultiplier={1.3} className="text-center">
                {t(labelKey)}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";

const SECTIONS = [
  { name: "data", icon: "badge", tone: "info" },
  { name: "purpose", icon: "tasks", tone: "success" },
  { name: "recipients", icon: "people", tone: "violet" },
  { name: "storage", icon: "lock", tone: "warning" },
  { name: "rights", icon: "privacy", tone: "lime" },
  { name: "patients", icon: "hospital", tone: "danger" },
] as const;

export function PrivacyNoticeSections(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-5">
      {SECTIONS.map(({ name, ...tile }) => (
        <View key={name} className="gap-2">
          <View className="flex-row items-center gap-2.5">
            <IconTile {...tile} size={32} />
            <Text role="heading" variant="strong" className="flex-1">
              {t(`privacy.notice.sections.${name}.title`)}
            </Text>
          </View>
          <Text color="content-secondary">{t(`privacy.notice.sections.${name}.body`)}</Text>
        </View>
      ))}
    </View>
  );
}

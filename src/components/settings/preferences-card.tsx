import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Language } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import type { SelectOption } from "@/components/ui/option-sheet";
import { SelectRow } from "@/components/ui/select-row";
import { showToast } from "@/components/ui/toast";
import { useDeviceTypeOptions } from "@/hooks/auth/use-device-unlock";
import {
  type DeviceType,
  type ThemePreference,
  updateSettings,
  useSettingsStore,
} from "@/stores/settings-store";

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_OPTIONS: SelectOption<Language>[] = [
  { value: "tr", label: "Türkçe" },
  { value: "en", label: "English" },
];

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettingsStore();
  const deviceTypeOptions = useDeviceTypeOptions();
  const themeOptions: SelectOption<ThemePreference>[] = [
    { value: "system", label: t("settings.themes.system"), icon: "theme" },
    { value: "light", label: t("settings.themes.light"), icon: "sun" },
    { value: "dark", label: t("settings.themes.dark"), icon: "moon" },
  ];

  function changeDeviceType(deviceType: DeviceType | null): void {
    if (deviceType === settings.deviceType) return;
    updateSettings({ deviceType, isDeviceTypeUnconfirmed: true });
    if (deviceType === "personal")
      showToast({ tone: "info", message: t("settings.personalAfterCode") });
  }

  return (
    <Card isPadded={false}>
      <SelectRow
        title={t("settings.language")}
        icon="language"
        tone="info"
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <SelectRow
        title={t("settings.theme")}
        icon="theme"
        tone="violet"
        options={themeOptions}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <ListRow
        title={t("notifications.settings.title")}
        icon="bell"
        tone="warning"
        onPress={() => navigation.navigate("NotificationSettings")}
      />
      <SelectRow
        title={t("settings.deviceType")}
        icon="smartphone"
        tone="success"
        options={deviceTypeOptions}
        value={settings.deviceType}
        onChange={changeDeviceType}
      />
    </Card>
  );
}

import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AdministrationCard } from "@/components/settings/administration-card";
import { PreferencesCard } from "@/components/settings/preferences-card";
import { SignOutButton } from "@/components/settings/sign-out-button";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useDirectory } from "@/providers/directory-provider";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff, facility, isAdmin } = useDirectory();

  return (
    <Screen title={t("settings.title")}>
      <ScrollContent>
        <Card isPadded={false}>
          <ListRow
            leading={<Avatar staffId={currentStaff.id} size={48} />}
            title={currentStaff.fullName}
            description={facility.name}
          />
        </Card>
        <SectionHeader title={t("settings.preferences")} />
        <PreferencesCard />
        {isAdmin && (
          <>
            <SectionHeader title={t("settings.administration")} />
            <AdministrationCard />
          </>
        )}
        <SectionHeader title={t("settings.data")} />
        <Card isPadded={false}>
          <ListRow
            icon="lock"
            tone="violet"
            title={t("privacy.title")}
            description={t("privacy.hint")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <ListRow
            icon="sync"
            tone="warning"
            title={t("outbox.title")}
            onPress={() => navigation.navigate("Outbox")}
          />
        </Card>
        <SignOutButton />
        <Text variant="caption" color="content-secondary" className="text-center">
          Koridor {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

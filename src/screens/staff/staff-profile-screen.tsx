import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProfileFooter } from "@/components/staff/profile-footer";
import { ProfileHeader } from "@/components/staff/profile-header";
import { ProfileMenu } from "@/components/staff/profile-menu";
import { ProfilePrivateDetails } from "@/components/staff/profile-private-details";
import { ProfileWorkCard } from "@/components/staff/profile-work-card";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { NotFoundScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useRefresh } from "@/hooks/use-refresh";
import { getProfilePermissions } from "@/lib/staff/staff-rules";
import { useDirectory } from "@/providers/directory-provider";

export function StaffProfileScreen({
  route,
}: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const refreshProfile = useRefresh("directory", "staff", "leave", "evaluations");
  const staff = directory.getStaff(route.params.staffId);

  if (!staff) return <NotFoundScreen />;
  const permissions = getProfilePermissions(staff, directory);
  return (
    <Screen
      key={staff.id}
      title={t(permissions.isSelf ? "staff.ownProfile" : "staff.profile")}
      actions={permissions.canAdminister && <ProfileMenu staff={staff} />}
    >
      <ScrollContent onRefresh={refreshProfile}>
        <ProfileHeader staff={staff} canChangePhoto={permissions.canChangePhoto} />
        {permissions.isSelf && (
          <Card isPadded={false}>
            <ListRow
              icon="settings"
              title={t("settings.title")}
              onPress={() => navigation.navigate("Settings", undefined, { pop: true })}
            />
          </Card>
        )}
        {!staff.isAnonymized && <ProfileWorkCard staff={staff} />}
        {permissions.canViewPrivateData && <ProfilePrivateDetails staffId={staff.id} />}
      </ScrollContent>
      <ProfileFooter staff={staff} permissions={permissions} />
    </Screen>
  );
}

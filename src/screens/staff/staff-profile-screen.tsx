import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProfileEvaluationsSection } from "@/components/evaluations/profile-evaluations-section";
import { ProfileLeaveSection } from "@/components/leave/profile-leave-section";
import { ProfileRulesCard } from "@/components/rosters/profile-rules-card";
import { ProfileContactSection } from "@/components/staff/profile-contact-section";
import { ProfileFooter } from "@/components/staff/profile-footer";
import { ProfileHeader } from "@/components/staff/profile-header";
import { ProfileMenu } from "@/components/staff/profile-menu";
import { ProfileWorkCard } from "@/components/staff/profile-work-card";
import { Banner } from "@/components/ui/banner";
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
            {directory.isAdmin && (
              <ListRow
                icon="badge"
                tone="warning"
                title={t("staff.employment.rules")}
                description={t("staff.employment.rulesHint")}
                onPress={() => navigation.navigate("EmploymentRules")}
              />
            )}
          </Card>
        )}
        {!staff.isAnonymized && (
          <ProfileWorkCard staff={staff} canViewHours={permissions.canViewPrivateData} />
        )}
        {permissions.canViewPrivateData && (
          <>
            <ProfileContactSection staffId={staff.id} />
            <ProfileLeaveSection staffId={staff.id} />
            <ProfileRulesCard staffId={staff.id} />
            <ProfileEvaluationsSection staffId={staff.id} />
          </>
        )}
        {!permissions.canViewPrivateData && staff.isActive && (
          <Banner tone="neutral" icon="lock" message={t("staff.privateDataHidden")} />
        )}
      </ScrollContent>
      <ProfileFooter staff={staff} permissions={permissions} />
    </Screen>
  );
}

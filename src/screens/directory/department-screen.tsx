import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ArchivedRow } from "@/components/directory/archived-row";
import { RemovalMenu } from "@/components/directory/removal-menu";
import { StaffSection } from "@/components/staff/staff-section";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { NoAccessScreen, NotFoundScreen } from "@/components/ui/query-screen";
import { Footer, Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useRefresh } from "@/hooks/use-refresh";
import { useDirectory } from "@/providers/directory-provider";

export function DepartmentScreen({
  route,
}: StaticScreenProps<{ departmentId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDepartment, getStaff, activeStaff, teams, archivedTeams, isAdmin } = useDirectory();
  const refreshDirectory = useRefresh("directory");
  const { departmentId } = route.params;
  const department = getDepartment(departmentId);
  const departmentTeams = [...teams, ...archivedTeams].filter(
    (team) => team.departmentId === departmentId,
  );
  const departmentStaff = activeStaff.filter((staff) => staff.departmentId === departmentId);
  const openForm = (): void => navigation.navigate("DepartmentForm", { departmentId });

  if (!department) return <NotFoundScreen />;
  if (!isAdmin) return <NoAccessScreen title={department.name} />;
  if (department.isArchived) {
    return (
      <Screen title={department.name}>
        <ScrollContent>
          <Card isPadded={false}>
            <ArchivedRow kind="department" record={department} />
          </Card>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title={department.name}
      actions={
        <>
          <IconButton icon="edit" label={t("directory.editDepartment")} onPress={openForm} />
          <RemovalMenu kind="department" record={department} />
        </>
      }
    >
      <ScrollContent onRefresh={refreshDirectory}>
        {department.isMaintenance && (
          <Card isPadded={false}>
            <ListRow
              icon="maintenance"
              tone="info"
              title={t("assets.maintenanceDepartment")}
              description={t("assets.maintenanceDepartmentHint")}
            />
          </Card>
        )}
        <StaffSection
          title={t("directory.managers")}
          action={{ label: t("common.choose"), onPress: openForm }}
          staffList={activeStaff.filter(({ id }) => department.managerIds.includes(id))}
          emptyMessage={t("directory.noManager")}
        />
        <SectionHeader
          title={t("directory.teams")}
          action={{
            label: t("directory.newTeam"),
            icon: "add",
            onPress: () => navigation.navigate("TeamForm", { departmentId }),
          }}
        />
        <Card isPadded={departmentTeams.length === 0}>
          {departmentTeams.length === 0 && (
            <Text color="content-secondary">{t("directory.noTeamsMessage")}</Text>
          )}
          {departmentTeams.map((team) =>
            team.isArchived ? (
              <ArchivedRow key={team.id} kind="team" record={team} />
            ) : (
              <ListRow
                key={team.id}
                icon="team"
                tone="violet"
                title={team.name}
                description={t("common.people", {
                  count: team.memberIds.filter((id) => getStaff(id)?.isActive).length,
                })}
                onPress={() => navigation.navigate("TeamForm", { departmentId, teamId: team.id })}
              />
            ),
          )}
        </Card>
        <StaffSection
          title={t("directory.staff")}
          staffList={departmentStaff}
          emptyMessage={t("directory.noStaffMessage")}
          onShowAll={() => navigation.navigate("StaffDirectory", { departmentId })}
        />
      </ScrollContent>
      <Footer>
        <Button
          label={t("directory.invite")}
          icon="assignPerson"
          className="flex-1"
          onPress={() => navigation.navigate("InviteStaff", { departmentId })}
        />
      </Footer>
    </Screen>
  );
}

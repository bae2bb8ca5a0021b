import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ArchivedRow } from "@/components/directory/archived-row";
import { NoDepartmentsState } from "@/components/directory/no-departments-state";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useRefresh } from "@/hooks/use-refresh";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function DepartmentListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { departments, archivedDepartments, activeStaff, getStaff, isAdmin } = useDirectory();
  const refreshDirectory = useRefresh("directory");
  const newDepartment = {
    label: t("directory.newDepartment"),
    icon: "add",
    onPress: () => navigation.navigate("DepartmentForm"),
  } as const;

  function listActiveNames(staffIds: string[]): string {
    return staffIds
      .map(getStaff)
      .flatMap((staff) => (staff?.isActive ? staff.fullName : []))
      .join(", ");
  }

  if (!isAdmin) return <NoAccessScreen title={t("directory.title")} />;
  return (
    <Screen
      title={t("directory.title")}
      actions={<IconButton variant="primary" {...newDepartment} />}
    >
      <ScrollContent onRefresh={refreshDirectory}>
        {departments.length === 0 && <NoDepartmentsState />}
        {departments.map(({ id, name, managerIds }) => (
          <Card key={id} isPadded={false}>
            <ListRow
              icon="building"
              tone="info"
              title={name}
              description={joinDetails(
                t("common.people", {
                  count: activeStaff.filter((staff) => staff.departmentId === id).length,
                }),
                listActiveNames(managerIds) || t("directory.noManager"),
              )}
              onPress={() => navigation.navigate("Department", { departmentId: id })}
            />
          </Card>
        ))}
        {archivedDepartments.map((department) => (
          <Card key={department.id} isPadded={false}>
            <ArchivedRow kind="department" record={department} />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

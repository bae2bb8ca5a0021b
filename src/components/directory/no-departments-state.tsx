import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { useDirectory } from "@/providers/directory-provider";

export function NoDepartmentsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useDirectory();
  const action = {
    label: t("directory.addDepartment"),
    icon: "add",
    onPress: () => navigation.navigate("DepartmentForm"),
  } as const;
  return (
    <EmptyState
      icon="building"
      title={t("directory.noDepartments")}
      message={t("directory.noDepartmentsMessage")}
      action={isAdmin ? action : undefined}
    />
  );
}

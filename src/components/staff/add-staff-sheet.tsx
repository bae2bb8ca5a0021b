import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/ui/action-menu";
import type { SheetVisibility } from "@/components/ui/sheet";

export function AddStaffSheet(visibility: SheetVisibility): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionSheet
      {...visibility}
      title={t("staff.add")}
      actions={[
        {
          title: t("directory.invite"),
          description: t("staff.inviteDescription"),
          icon: "assignPerson",
          tone: "lime",
          onPress: () => navigation.navigate("InviteStaff"),
        },
        {
          title: t("staffImport.title"),
          description: t("staff.importDescription"),
          icon: "spreadsheet",
          tone: "success",
          onPress: () => navigation.navigate("StaffImport"),
        },
      ]}
    />
  );
}

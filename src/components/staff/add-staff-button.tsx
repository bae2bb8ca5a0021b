import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/ui/action-menu";
import { IconButton } from "@/components/ui/icon-button";
import { useSheet } from "@/hooks/use-sheet";

export function AddStaffButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="add" variant="primary" label={t("staff.add")} onPress={sheet.open} />
      <ActionSheet
        {...sheet.props}
        title={t("staff.add")}
        actions={[
          {
            title: t("organization.invite"),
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
    </>
  );
}

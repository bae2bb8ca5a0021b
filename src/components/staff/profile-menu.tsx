import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffRead } from "@/api/generated/api.schemas";
import { ActionMenu } from "@/components/ui/action-menu";
import { useRecordRequestActions } from "@/hooks/privacy/use-privacy-actions";

export function ProfileMenu({ staff }: { staff: StaffRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestActions = useRecordRequestActions(staff);
  const params = { staffId: staff.id };
  const showOpenWork = (): void => navigation.navigate("StaffDeactivation", params);

  return (
    <ActionMenu
      title={staff.fullName}
      actions={[
        {
          title: t("staff.form.title"),
          description: t("staff.form.description"),
          icon: "edit",
          onPress: () => navigation.navigate("EditStaff", params),
        },
        {
          title: t("staff.roles.title"),
          description: t("staff.roles.description"),
          icon: "badge",
          onPress: () => navigation.navigate("StaffRoles", params),
        },
        staff.isActive
          ? {
              title: t("staff.deactivation.title"),
              description: t("staff.deactivation.description"),
              icon: "personOff",
              tone: "danger",
              onPress: showOpenWork,
            }
          : { title: t("staff.openWork.title"), icon: "tasks", onPress: showOpenWork },
        ...(staff.isActive ? [] : requestActions),
      ]}
    />
  );
}

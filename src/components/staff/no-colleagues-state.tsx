import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";

/** For the admin of a new facility, who is its only person. */
export function NoColleaguesState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people"
      title={t("staff.emptyTitle")}
      message={t("staff.emptyMessage")}
      action={{
        label: t("staffImport.title"),
        icon: "spreadsheet",
        variant: "secondary",
        onPress: () => navigation.navigate("StaffImport"),
      }}
    />
  );
}

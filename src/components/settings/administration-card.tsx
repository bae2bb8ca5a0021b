import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";

const LINKS = [
  {
    routeName: "FacilitySettings",
    titleKey: "directory.facility.title",
    icon: "hospital",
    tone: "danger",
  },
  {
    routeName: "EmploymentRules",
    titleKey: "staff.employment.rules",
    icon: "badge",
    tone: "warning",
  },
  { routeName: "Departments", titleKey: "directory.title", icon: "building", tone: "info" },
  { routeName: "InviteStaff", titleKey: "directory.invite", icon: "assignPerson", tone: "lime" },
  { routeName: "StaffImport", titleKey: "staffImport.title", icon: "spreadsheet", tone: "success" },
  {
    routeName: "PrivacyRequests",
    titleKey: "privacy.queue.title",
    icon: "privacy",
    tone: "violet",
  },
  { routeName: "AuditLog", titleKey: "privacy.audit.title", icon: "history", tone: "neutral" },
] as const;

export function AdministrationCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card isPadded={false}>
      {LINKS.map(({ routeName, titleKey, ...tile }) => (
        <ListRow
          key={routeName}
          {...tile}
          title={t(titleKey)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Card>
  );
}

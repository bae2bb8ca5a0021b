import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RolesForm } from "@/components/staff/roles-form";
import { NoAccessScreen, NotFoundScreen } from "@/components/ui/query-screen";
import { useDirectory } from "@/providers/directory-provider";

export function StaffRolesScreen({ route }: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const { getStaff, isAdmin } = useDirectory();
  const staff = getStaff(route.params.staffId);

  if (!isAdmin) return <NoAccessScreen title={t("staff.roles.title")} />;
  return staff ? <RolesForm key={staff.id} staff={staff} /> : <NotFoundScreen />;
}

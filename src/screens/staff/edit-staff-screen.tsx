import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StaffForm } from "@/components/staff/staff-form";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { getProfileQuery } from "@/offline/staff/staff-queries";
import { useDirectory } from "@/providers/directory-provider";

export function EditStaffScreen({ route }: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useDirectory();
  const query = useQuery({ ...getProfileQuery(route.params.staffId), enabled: isAdmin });

  if (!isAdmin) return <NoAccessScreen title={t("staff.form.title")} />;
  return (
    <QueryScreen title={t("staff.form.title")} query={query}>
      {(profile) => <StaffForm key={profile.staff.id} profile={profile} />}
    </QueryScreen>
  );
}

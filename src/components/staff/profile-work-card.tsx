import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffRead } from "@/api/generated/api.schemas";
import { ProfileEmploymentRows } from "@/components/employment/profile-employment-rows";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { ROLE_STYLES } from "@/constants/staff";
import { listManagedDepartments } from "@/lib/staff/staff-rules";
import { useDirectory } from "@/providers/directory-provider";

interface ProfileWorkCardProps {
  staff: StaffRead;
  canViewHours: boolean;
}

function joinNames(records: { name: string }[]): string {
  return records.map(({ name }) => name).join(", ");
}

export function ProfileWorkCard({ staff, canViewHours }: ProfileWorkCardProps): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const teams = directory.teams.filter(({ memberIds }) => memberIds.includes(staff.id));
  const managedDepartments = listManagedDepartments(staff.id, directory);

  return (
    <Card isPadded={false}>
      <ListRow
        icon="building"
        tone="info"
        title={directory.getDepartment(staff.departmentId)?.name ?? t("directory.noDepartment")}
        description={t("common.department")}
      />
      {teams.length > 0 && (
        <ListRow
          icon="team"
          tone="violet"
          title={joinNames(teams)}
          description={t("staff.teams", { count: teams.length })}
        />
      )}
      {managedDepartments.length > 0 && (
        <ListRow
          {...ROLE_STYLES.manager}
          title={joinNames(managedDepartments)}
          description={t("staff.managedDepartments")}
        />
      )}
      {canViewHours && <ProfileEmploymentRows staffId={staff.id} />}
    </Card>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffRead } from "@/api/generated/api.schemas";
import { ReassignAllButton } from "@/components/staff/reassign-all-button";
import { VacancyWarnings } from "@/components/staff/vacancy-warnings";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { List } from "@/components/ui/list";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useOpenWork } from "@/hooks/staff/use-open-work";
import { useStaffName } from "@/hooks/use-staff-name";
import { isLastAdmin } from "@/lib/staff/staff-rules";
import { listSoleDepartments, listSoleTeams } from "@/lib/staff/vacancies";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function OpenWorkList({ staff }: { staff: StaffRead }): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const getStaffName = useStaffName();
  const openWork = useOpenWork(staff.id);

  const header = (
    <>
      {isLastAdmin(staff.id, directory) && (
        <Banner tone="danger" icon="error" message={t("errors.last_admin")} />
      )}
      <Card isPadded={false}>
        <ListRow
          leading={<Avatar staffId={staff.id} size={48} />}
          title={getStaffName(staff.id)}
          description={joinDetails(staff.title, directory.getDepartment(staff.departmentId)?.name)}
        />
        <Text color="content-secondary" className="px-4 pb-3">
          {t(staff.isActive ? "staff.deactivation.message" : "staff.notices.deactivated")}
        </Text>
      </Card>
      <VacancyWarnings
        teams={listSoleTeams(staff.id, directory)}
        departments={listSoleDepartments(staff.id, directory)}
      />
      <SectionHeader title={t("staff.openWork.title")} />
      {!!openWork.data?.length && (
        <Banner
          tone="warning"
          message={t("staff.openWork.message", { count: openWork.data.length })}
        />
      )}
      {openWork.hasTasks && <ReassignAllButton staff={staff} work="tasks" />}
      {openWork.tickets.length > 0 && <ReassignAllButton staff={staff} work="tickets" />}
    </>
  );

  return (
    <List
      query={openWork}
      header={header}
      renderItem={({ id: _id, kind: _kind, ...row }) => (
        <Card isPadded={false}>
          <ListRow {...row} />
        </Card>
      )}
      estimatedItemSize={64}
      gap={8}
      emptyState={<Banner tone="success" icon="checkCircle" message={t("staff.openWork.empty")} />}
    />
  );
}

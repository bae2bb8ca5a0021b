import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffRead } from "@/api/generated/api.schemas";
import { OpenWorkCard } from "@/components/staff/open-work-card";
import { ReassignAllButton } from "@/components/staff/reassign-all-button";
import { VacancyWarnings } from "@/components/staff/vacancy-warnings";
import { SectionHeader } from "@/components/ui/section-header";
import { useOpenWork } from "@/hooks/staff/use-open-work";
import { listSoleDepartments, listSoleTeams } from "@/lib/staff/vacancies";
import { useDirectory } from "@/providers/directory-provider";

/** What a move to another department would leave behind. */
export function MoveWarnings({ staff }: { staff: StaffRead }): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const openWork = useOpenWork(staff.id);
  const tasks = openWork.data?.filter(({ kind }) => kind === "task" || kind === "teamTask") ?? [];

  return (
    <>
      <VacancyWarnings
        teams={listSoleTeams(staff.id, directory)}
        departments={listSoleDepartments(staff.id, directory).filter(
          ({ id }) => id === staff.departmentId,
        )}
      />
      {tasks.length > 0 && (
        <>
          <SectionHeader title={t("vacancies.remainingTasks")} />
          <OpenWorkCard rows={tasks} />
        </>
      )}
      {openWork.hasTasks && <ReassignAllButton staff={staff} work="tasks" />}
    </>
  );
}

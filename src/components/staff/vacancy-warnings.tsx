import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DepartmentRead, TeamRead } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";

interface VacancyWarningsProps {
  /** The teams that would lose their last member. */
  teams?: TeamRead[];
  /** The departments that would lose their only manager. */
  departments?: DepartmentRead[];
}

/** Each warning opens the form on which the admin names a successor. */
export function VacancyWarnings({
  teams = [],
  departments = [],
}: VacancyWarningsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {departments.map(({ id, name }) => (
        <Banner
          key={id}
          tone="warning"
          icon="manager"
          message={t("vacancies.onlyManager", { name })}
          onPress={() => navigation.navigate("DepartmentForm", { departmentId: id })}
        />
      ))}
      {teams.map(({ id, name, departmentId }) => (
        <Banner
          key={id}
          tone="warning"
          icon="team"
          message={t("vacancies.lastMember", { name })}
          onPress={() => navigation.navigate("TeamForm", { departmentId, teamId: id })}
        />
      ))}
    </>
  );
}

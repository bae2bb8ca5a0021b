import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmploymentRulesForm } from "@/components/employment/employment-rules-form";
import { NoAccessScreen, QueryScreen } from "@/components/ui/query-screen";
import { employmentRulesQuery } from "@/offline/employment/employment-queries";
import { useDirectory } from "@/providers/directory-provider";

export function EmploymentRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useDirectory();
  const query = useQuery({ ...employmentRulesQuery, enabled: isAdmin });

  if (!isAdmin) return <NoAccessScreen title={t("staff.employment.rules")} />;
  return (
    <QueryScreen title={t("staff.employment.rules")} query={query}>
      {(rules) => <EmploymentRulesForm rules={rules} />}
    </QueryScreen>
  );
}

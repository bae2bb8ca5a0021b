import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectPill } from "@/components/ui/filter-pill";
import { useDepartmentFilterOptions } from "@/hooks/directory/use-options";
import { listReadableDepartments } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

interface DepartmentPillProps {
  value: string | undefined;
  onChange: (departmentId: string | undefined) => void;
}

export function DepartmentPill(props: DepartmentPillProps): ReactElement {
  const { t } = useTranslation();
  const options = useDepartmentFilterOptions(listReadableDepartments(useDirectory()));
  return <SelectPill {...props} title={t("common.department")} options={options} />;
}

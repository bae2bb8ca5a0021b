import { useTranslation } from "react-i18next";

import type { SelectOption } from "@/components/ui/option-sheet";
import { buildNameOptions } from "@/hooks/organization/use-options";
import { listReadableDepartments } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

export function useDepartmentFilterOptions(): SelectOption<string | undefined>[] {
  const { t } = useTranslation();
  const options = buildNameOptions(listReadableDepartments(useDirectory()));
  return [{ value: undefined, label: t("common.allDepartments") }, ...options];
}

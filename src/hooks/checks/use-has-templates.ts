import { useQuery } from "@tanstack/react-query";

import { templateUsageQuery } from "@/offline/checks/check-queries";
import { useDirectory } from "@/providers/directory-provider";

/** True if the user's department, or one that they manage, has a template, even a paused one. */
export function useHasTemplates(): boolean {
  const hasDepartments = useDirectory().visibleDepartments.length > 0;
  const { data } = useQuery({ ...templateUsageQuery, enabled: hasDepartments });
  return hasDepartments && !!data?.hasTemplates;
}

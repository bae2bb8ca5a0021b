import { useQuery } from "@tanstack/react-query";

import { templateUsageQuery } from "@/offline/checks/check-queries";
import { useDirectory } from "@/providers/directory-provider";

/** True if a department that the user manages has a template, even a paused one. */
export function useHasTemplates(): boolean {
  const { isManagerOrAdmin } = useDirectory();
  const { data } = useQuery({ ...templateUsageQuery, enabled: isManagerOrAdmin });
  return isManagerOrAdmin && !!data?.hasTemplates;
}

import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { listAuditEvents } from "@/api/generated/api";
import { AuditAction, type AuditEventRead } from "@/api/generated/api.schemas";
import { AUDIT_ACTIONS, type AuditCategory } from "@/constants/audit";
import { type PagedResult, usePagedQuery } from "@/hooks/use-paged-query";

export interface AuditFilter {
  category?: AuditCategory;
  /** Matches the actor or the subject of an event. */
  staffId?: string;
}

const AUDIT_EVENTS_KEY = ["privacy", "audit-events"] as const;

export function useAuditEvents({ category, staffId }: AuditFilter): PagedResult<AuditEventRead> {
  const queryClient = useQueryClient();
  const actions =
    category &&
    Object.values(AuditAction).filter((action) => AUDIT_ACTIONS[action].category === category);

  // No live event reports a new entry, so a cached page is never reused.
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: [...AUDIT_EVENTS_KEY, category, staffId] }),
    [queryClient, category, staffId],
  );

  return usePagedQuery([...AUDIT_EVENTS_KEY, category, staffId], (cursor) =>
    listAuditEvents({ actions, staffId, cursor }),
  );
}

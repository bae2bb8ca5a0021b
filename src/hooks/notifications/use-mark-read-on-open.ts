import { useEffect, useEffectEvent } from "react";

import { useInbox } from "@/hooks/notifications/use-inbox";
import { enqueueInboxReadMark } from "@/offline/notifications/inbox";
import { useUserSession } from "@/providers/user-session-provider";

/** Marks a record's inbox entries read when `visiblePath` becomes that record's screen. */
export function useMarkReadOnOpen(visiblePath: string | null): void {
  const { data: notifications = [] } = useInbox();
  const session = useUserSession();

  const markEntriesRead = useEffectEvent((openedPath: string) => {
    for (const { id, isRead, recordId } of notifications) {
      // An entry's own path can be a list, such as Approvals, so the record's id is compared.
      if (!isRead && openedPath.endsWith(`/${recordId}`)) enqueueInboxReadMark(session, id);
    }
  });

  useEffect(() => {
    if (visiblePath !== null) markEntriesRead(visiblePath);
  }, [visiblePath]);
}

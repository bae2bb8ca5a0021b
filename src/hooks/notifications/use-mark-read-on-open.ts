import { useEffect, useEffectEvent } from "react";

import { useInbox } from "@/hooks/notifications/use-inbox";
import { useQueueEdit } from "@/hooks/outbox/use-outbox";

/** Marks a record's inbox entries read when `visiblePath` becomes that record's screen. */
export function useMarkReadOnOpen(visiblePath: string | null): void {
  const { data: notifications = [] } = useInbox();
  const queueEdit = useQueueEdit();

  const markEntriesRead = useEffectEvent((openedPath: string) => {
    for (const { id, isRead, path, recordId } of notifications) {
      // A path without the record's id is a list, where the user may not notice the change.
      if (!isRead && path === openedPath && path.endsWith(`/${recordId}`))
        void queueEdit({ kind: "notification.mark_read", recordId: id }, { isImplicit: true });
    }
  });

  useEffect(() => {
    if (visiblePath !== null) markEntriesRead(visiblePath);
  }, [visiblePath]);
}

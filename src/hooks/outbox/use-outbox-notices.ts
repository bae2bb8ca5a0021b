import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { showToast } from "@/components/ui/toast";
import { i18n } from "@/locales/i18n";
import { describeEntry } from "@/offline/outbox/describe-entry";
import { useSessionState } from "@/providers/session-provider";
import { useUserSession } from "@/providers/user-session-provider";

/** Shows a notice when a queued edit is rejected, superseded or fails. */
export function useOutboxNotices(): void {
  const session = useUserSession();
  const navigation = useNavigation();
  const isLocked = useSessionState((state) => state.lockReason !== null);

  useEffect(
    () =>
      session.outbox.store.subscribe(({ entries }, previous) => {
        const entry = entries.find(
          (other) => other.state !== "pending" && !previous.entries.includes(other),
        );
        if (!entry || isLocked) return;
        const { action, subject, reason } = describeEntry(session, entry);
        showToast({
          tone: "warning",
          title: subject ?? action,
          message: reason ?? action,
          action: { label: i18n.t("outbox.review"), onPress: () => navigation.navigate("Outbox") },
        });
      }),
    [session, navigation, isLocked],
  );
}

import { translateError } from "@/api/errors";
import { i18n } from "@/locales/i18n";
import { OFFLINE_MODULES } from "@/offline/modules";
import type { EntryDescription } from "@/offline/offline-module";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import type { UserSession } from "@/offline/user-session";

function getDefaultReason({ state, error }: OutboxEntry): string | undefined {
  if (state === "superseded") return i18n.t("outbox.supersededReason");
  return error && translateError(error);
}

export function describeEntry(session: UserSession, entry: OutboxEntry): EntryDescription {
  const description = OFFLINE_MODULES.map((module) => module.describeEntry?.(session, entry)).find(
    Boolean,
  );
  return {
    action: i18n.t("outbox.change"),
    icon: "edit",
    ...description,
    reason: description?.reason ?? getDefaultReason(entry),
  };
}

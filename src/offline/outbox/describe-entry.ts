import { translateError } from "@/api/errors";
import { i18n } from "@/locales/i18n";
import { OFFLINE_MODULES } from "@/offline/modules";
import type { EntryDescription } from "@/offline/offline-module";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import type { UserSession } from "@/offline/user-session";

function getSupersededReason(fields: string[]): string {
  const labelsByField: Partial<Record<string, string>> = i18n.t("outbox.fields", {
    returnObjects: true,
  });
  const labels = [...new Set(fields.flatMap((field) => labelsByField[field] ?? []))];
  return labels.length > 0
    ? i18n.t("outbox.supersededFieldsReason", { fields: labels.join(", ") })
    : i18n.t("outbox.supersededReason");
}

function getDefaultReason({
  item,
  state,
  error,
  supersededFields,
}: OutboxEntry): string | undefined {
  if (state === "superseded") return getSupersededReason(supersededFields);
  // The screen allowed the edit when it was made, so the task or ticket has changed since.
  const isWorkEdit = /^(task|ticket)\.(?!create$)/.test(item.kind);
  if (isWorkEdit && (error?.code === "forbidden" || error?.code === "not_found")) {
    return i18n.t("outbox.lostAccessReason");
  }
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
    subject: description?.subject ?? entry.subject,
    reason: description?.reason ?? getDefaultReason(entry),
  };
}

import type { LeaveRequestCreate } from "@/api/generated/api.schemas";
import { createFormatters } from "@/lib/formatters";
import { joinDetails } from "@/lib/text";
import { i18n } from "@/locales/i18n";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import { offlineLeaveQuery } from "@/offline/leave/leave-queries";
import type { EntryDescription } from "@/offline/offline-module";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import type { UserSession } from "@/offline/user-session";
import { useSettingsStore } from "@/stores/settings-store";

function findRequest(session: UserSession, requestId: string): LeaveRequestCreate | undefined {
  for (const { item } of session.outbox.entries) {
    if (item.kind === "leave.request" && item.recordId === requestId) return item.payload;
  }
  return session.queryClient
    .getQueryData(offlineLeaveQuery.queryKey)
    ?.requests.find(({ id }) => id === requestId);
}

function describeRequest(session: UserSession, requestId: string): string | undefined {
  const request = findRequest(session, requestId);
  const facility = getCachedDirectory(session)?.facility;
  if (!request || !facility) return undefined;
  const { formatDateRange } = createFormatters(useSettingsStore.getState().language, facility);
  return joinDetails(
    i18n.t(`leave.types.${request.type}`),
    formatDateRange(request.startDate, request.endDate),
  );
}

export function describeLeaveEntry(
  session: UserSession,
  { item, sequence }: OutboxEntry,
): EntryDescription | undefined {
  if (item.kind !== "leave.request" && item.kind !== "leave.withdraw") return undefined;
  const subject = describeRequest(session, item.recordId);
  return item.kind === "leave.request"
    ? {
        icon: "leave",
        subject,
        action: i18n.t("leave.request"),
        text: item.payload.note,
        editRoute: { name: "NewLeaveRequest", params: { entrySequence: sequence } },
      }
    : { icon: "leave", subject, action: i18n.t("leave.withdrawal.name") };
}

import { hashKey } from "@tanstack/react-query";

import { getLocalDate } from "@/lib/dates/time-zone";
import { hasApprovedLeave } from "@/lib/leave/leave-rules";
import { createShiftFormatters } from "@/lib/shifts/shift-formatters";
import { joinDetails } from "@/lib/text";
import { i18n } from "@/locales/i18n";
import { directoryQuery, getCachedDirectory } from "@/offline/directory/directory-query";
import { offlineLeaveQuery } from "@/offline/leave/leave-queries";
import { replaceReminders } from "@/offline/notifications/reminders";
import { ownShiftsQuery } from "@/offline/shifts/shift-queries";
import type { UserSession } from "@/offline/user-session";
import { useSettingsStore } from "@/stores/settings-store";

const REMINDER_OFFSET_MS = 2 * 60 * 60_000;

function scheduleReminders(session: UserSession): void {
  const shifts = session.queryClient.getQueryData(ownShiftsQuery.queryKey);
  const directory = shifts && getCachedDirectory(session);
  if (!shifts || !directory) return;
  const { language } = useSettingsStore.getState();
  const { formatTimeRange } = createShiftFormatters(language, directory.facility);
  const leave = session.queryClient.getQueryData(offlineLeaveQuery.queryKey);
  const workedShifts = shifts.filter(
    ({ startAt }) => !hasApprovedLeave(leave, getLocalDate(startAt, directory.facility.timeZone)),
  );
  const reminders = workedShifts.map((shift) => ({
    id: shift.id,
    fireAt: Date.parse(shift.startAt) - REMINDER_OFFSET_MS,
    title: i18n.t("shifts.own.reminderTitle", { lng: language }),
    body: joinDetails(
      formatTimeRange(shift),
      directory.getDepartment(shift.departmentId)?.name,
      shift.location,
    ),
    path: "shifts?view=mine",
  }));
  void replaceReminders(session, reminders);
}

/** Keeps a reminder on the phone for each own shift, until the returned function is called. */
export function maintainReminders(session: UserSession): () => void {
  const sourceHashes = [ownShiftsQuery, offlineLeaveQuery, directoryQuery].map(({ queryKey }) =>
    hashKey(queryKey),
  );
  const unsubscribeFromCache = session.queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === "updated" && event.action.type === "success";
    if (hasNewData && sourceHashes.includes(event.query.queryHash)) scheduleReminders(session);
  });
  const unsubscribeFromSettings = useSettingsStore.subscribe(({ language }, previous) => {
    if (language !== previous.language) scheduleReminders(session);
  });
  scheduleReminders(session);

  return () => {
    unsubscribeFromCache();
    unsubscribeFromSettings();
  };
}

import { describeOverlapError } from "@/lib/shifts/describe-conflicts";
import { isShiftItem, type ShiftItem } from "@/lib/shifts/pending-shift-edits";
import { createShiftFormatters } from "@/lib/shifts/shift-formatters";
import { joinDetails } from "@/lib/text";
import { i18n } from "@/locales/i18n";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import type { EntryDescription } from "@/offline/offline-module";
import type { OutboxEntry } from "@/offline/outbox/outbox-entry";
import { getShiftWeekQuery } from "@/offline/shifts/shift-queries";
import type { UserSession } from "@/offline/user-session";
import { useSettingsStore } from "@/stores/settings-store";

const ACTION_KEYS = {
  "shift.create": "create",
  "shift.update": "update",
  "shift.delete": "delete",
  "shift.assign": "assign",
  "shift.set_role": "setRole",
  "shift.unassign": "unassign",
} as const;

/** The existing shifts, and the people, that an item refers to. */
function listTargets({ kind, payload }: ShiftItem): { shiftId: string; staffId?: string }[] {
  switch (kind) {
    case "shift.create":
      return [];
    case "shift.delete":
      return payload.shiftIds.map((shiftId) => ({ shiftId }));
    case "shift.assign":
      return payload.assignments;
    default:
      return [payload];
  }
}

export function describeShiftEntry(
  session: UserSession,
  { item, error }: OutboxEntry,
): EntryDescription | undefined {
  const directory = getCachedDirectory(session);
  if (!isShiftItem(item) || !directory) return undefined;
  const { language } = useSettingsStore.getState();
  const { formatShift, formatWeek } = createShiftFormatters(language, directory.facility);
  const { departmentId, weekStart } = item.payload;
  const week = session.queryClient.getQueryData(getShiftWeekQuery(item.payload).queryKey);

  const targets = listTargets(item);
  const names = new Set(targets.map(({ staffId }) => directory.getStaff(staffId)?.fullName));
  const shifts =
    item.kind === "shift.create"
      ? item.payload.shifts
      : (week?.shifts ?? []).filter(({ id }) => targets.some(({ shiftId }) => shiftId === id));

  return {
    icon: "calendar",
    action: i18n.t(`shifts.edits.${ACTION_KEYS[item.kind]}`),
    subject: joinDetails(directory.getDepartment(departmentId)?.name, formatWeek(weekStart)),
    text: [joinDetails(...names), ...shifts.map(formatShift)].filter(Boolean).join("\n"),
    reason: error && describeOverlapError(error, directory, language),
  };
}

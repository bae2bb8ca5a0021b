import type { ShiftWeekRead } from "@/api/generated/api.schemas";
import type { OfflineModule } from "@/offline/offline-module";
import { OWN_MONTHS_KEY, ROSTERS_KEY } from "@/offline/rosters/roster-queries";
import { describeShiftEntry } from "@/offline/shifts/describe-shift-entry";
import { prefetchShifts, storeWeekUpdate } from "@/offline/shifts/shift-cache";
import { ownShiftsQuery, SHIFT_TYPES_KEY, SHIFT_WEEKS_KEY } from "@/offline/shifts/shift-queries";
import { maintainReminders } from "@/offline/shifts/shift-reminders";

export const shiftsModule: OfflineModule = {
  persistedKeys: [
    ownShiftsQuery.queryKey,
    SHIFT_TYPES_KEY,
    SHIFT_WEEKS_KEY,
    ROSTERS_KEY,
    OWN_MONTHS_KEY,
  ],
  prefetchQueries: prefetchShifts,
  describeEntry: describeShiftEntry,
  subscribeToEvents(session) {
    session.socket.on("shift-week:update", (week: ShiftWeekRead) => storeWeekUpdate(session, week));
    return maintainReminders(session);
  },
  storeRecord(session, record) {
    if (record.recordType === "shift_week") storeWeekUpdate(session, record);
  },
};

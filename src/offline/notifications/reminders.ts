import type { Reminder } from "@/device/adapters";
import { clockStore } from "@/lib/clock";
import { createSerialQueue } from "@/lib/serial-queue";
import { i18n } from "@/locales/i18n";
import { isCategoryEnabled } from "@/offline/notifications/preferences";
import type { UserSession } from "@/offline/user-session";
import { useSettingsStore } from "@/stores/settings-store";

// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

const requestedReminders = new WeakMap<UserSession, Reminder[]>();
const scheduledSignatures = new WeakMap<UserSession, string>();
// One queue for all sessions, since the phone has one schedule.
const runSerially = createSerialQueue();

/** The system fires a reminder by the device's clock, so its time is converted to that clock. */
function selectUpcoming(reminders: Reminder[]): Reminder[] {
  const { offsetMs } = clockStore.getState();
  return reminders
    .map((reminder) => ({ ...reminder, fireAt: reminder.fireAt - offsetMs }))
    .filter(({ fireAt }) => fireAt > Date.now())
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}

/** A shared phone is locked by the time a reminder fires, so the reminder names no shift. */
function hideDetailsIfShared(reminder: Reminder): Reminder {
  if (useSettingsStore.getState().deviceType !== "shared") return reminder;
  return { ...reminder, body: i18n.t("notifications.anonymous.body") };
}

async function writeSchedule(session: UserSession): Promise<void> {
  const requested = requestedReminders.get(session);
  if (!requested || !session.isOpen) return;
  const reminders = isCategoryEnabled(session, "shifts")
    ? selectUpcoming(requested).map(hideDetailsIfShared)
    : [];
  const signature = JSON.stringify(reminders);
  if (signature === scheduledSignatures.get(session)) return;
  scheduledSignatures.delete(session);
  await session.adapters.pushGateway.replaceReminders(session.staffId, reminders);
  scheduledSignatures.set(session, signature);
}

/** Does nothing if the system's schedule is current. The next call repeats a failed one. */
export function updateReminderSchedule(session: UserSession): Promise<void> {
  return runSerially(() => writeSchedule(session)).catch(() => undefined);
}

/** Replaces every scheduled reminder. They are withheld while the category "shifts" is off. */
export function replaceReminders(session: UserSession, reminders: Reminder[]): Promise<void> {
  requestedReminders.set(session, reminders);
  return updateReminderSchedule(session);
}

export function eraseReminders({ adapters, staffId }: UserSession): Promise<void> {
  return runSerially(() => adapters.pushGateway.replaceReminders(staffId, []));
}

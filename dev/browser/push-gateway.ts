import { registerPushDevice } from "@/api/generated/api";
import type { Push } from "@/api/generated/api.schemas";
import type { NotificationTarget, PushGateway, Reminder } from "@/device/adapters";

import { getPermissionStatus, grantAllPermissions } from "./permissions";

/** What a phone's system would hold. It is in sessionStorage, so it persists across a restart of the app. */
export interface PushRecording {
  /** Every notification that was shown. */
  pushes: (Push & NotificationTarget & { isDismissed: boolean })[];
  reminders: Reminder[];
  unsentNotice?: Omit<Reminder, "id"> | null;
  /** An end-to-end test sets this and dispatches "dev-push-tap" on the window. */
  unreportedTap?: NotificationTarget;
}

const STORAGE_KEY = "dev-pushes";
const TAP_EVENT = "dev-push-tap";

function readRecording(): PushRecording {
  return { pushes: [], reminders: [], ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? "{}") };
}

function updateRecording(changes: Partial<PushRecording>): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readRecording(), ...changes }));
}

export const recordingPushGateway: PushGateway = {
  async register(token) {
    await registerPushDevice({ token });
    document.body.dataset.pushToken = token;
  },
  async send(staffId, push) {
    updateRecording({
      pushes: [...readRecording().pushes, { ...push, staffId, isDismissed: false }],
    });
  },
  replaceReminders: async (_staffId, reminders) => updateRecording({ reminders }),
  replaceUnsentNotice: async (_staffId, unsentNotice) => updateRecording({ unsentNotice }),
  async dismissNotifications(isMatch) {
    const { pushes } = readRecording();
    updateRecording({
      pushes: pushes.map((push) => (isMatch(push) ? { ...push, isDismissed: true } : push)),
    });
  },
  subscribeToTaps(listener) {
    function reportTap(): void {
      const { unreportedTap } = readRecording();
      updateRecording({ unreportedTap: undefined });
      if (unreportedTap) listener(unreportedTap);
    }

    reportTap();
    window.addEventListener(TAP_EVENT, reportTap);
    return () => window.removeEventListener(TAP_EVENT, reportTap);
  },
  defineChannels: async () => undefined,
  getPermission: async () => getPermissionStatus("notifications"),
  requestPermission: async () => grantAllPermissions(),
};

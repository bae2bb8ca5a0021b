import type { Phone } from "./phone";

/** Restarts the app with a queued edit of `staffId` that cannot be decrypted. */
export async function restartWithUnreadableEntry(phone: Phone, staffId: string) {
  const storageKey = `user-${staffId}/outbox/1000`;
  await phone.page.evaluate((key) => localStorage.setItem(key, "unreadable"), storageKey);
  await phone.restartApp();
}

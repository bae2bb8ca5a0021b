import type { SessionTokens } from "@/api/generated/api.schemas";
import type { SecureStore } from "@/device/adapters";

export interface Account {
  email: string;
  tokens: SessionTokens;
}

export type LockReason = "idle" | "manual" | "refresh_rejected";

const ACCOUNT_KEY = "account";
const LOCK_REASON_KEY = "lock-reason";

/** An unreadable account counts as absent, so that the user can sign in again. */
export async function loadAccount(secureStore: SecureStore): Promise<Account | null> {
  try {
    return JSON.parse((await secureStore.getItem(ACCOUNT_KEY)) ?? "null");
  } catch {
    return null;
  }
}

export function saveAccount(secureStore: SecureStore, account: Account): Promise<void> {
  return secureStore.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export function deleteAccount(secureStore: SecureStore): Promise<void> {
  return secureStore.removeItem(ACCOUNT_KEY);
}

export function loadLockReason(secureStore: SecureStore): Promise<LockReason | null> {
  return secureStore.getItem(LOCK_REASON_KEY) as Promise<LockReason | null>;
}

export function saveLockReason(secureStore: SecureStore, reason: LockReason | null): Promise<void> {
  return reason
    ? secureStore.setItem(LOCK_REASON_KEY, reason)
    : secureStore.removeItem(LOCK_REASON_KEY);
}

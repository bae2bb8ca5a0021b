import type { SessionTokens } from "@/api/generated/api.schemas";
import type { SecureStore } from "@/device/adapters";

export interface Account {
  email: string;
  tokens: SessionTokens;
}

const ACCOUNT_KEY = "account";

export async function loadAccount(secureStore: SecureStore): Promise<Account | null> {
  return JSON.parse((await secureStore.getItem(ACCOUNT_KEY)) ?? "null");
}

export function saveAccount(secureStore: SecureStore, account: Account): Promise<void> {
  return secureStore.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export function deleteAccount(secureStore: SecureStore): Promise<void> {
  return secureStore.removeItem(ACCOUNT_KEY);
}

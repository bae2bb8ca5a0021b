import { randomUUID } from "expo-crypto";

import type { SecureStore } from "@/device/adapters";

const PHONE_KEY = "phone-key";

/**
 * Returns the secret by which the server recognises this phone. It names no person and survives
 * Sign out. If the keychain fails, the result is null and the phone counts as untrusted.
 */
export async function loadPhoneKey(secureStore: SecureStore): Promise<string | null> {
  try {
    const storedKey = await secureStore.getItem(PHONE_KEY);
    if (storedKey) return storedKey;
    const phoneKey = randomUUID();
    await secureStore.setItem(PHONE_KEY, phoneKey);
    return phoneKey;
  } catch {
    return null;
  }
}

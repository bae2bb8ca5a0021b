import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { phoneSecureStore } from "@/device/secure-store";

jest.mock("expo-secure-store", () => ({
  ...jest.createMockFromModule<object>("expo-secure-store"),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
}));

const keychain = new Map<string, { value: string; accessibility: unknown }>();

beforeEach(async () => {
  jest.mocked(setItemAsync).mockImplementation(async (key, value, options) => {
    keychain.set(key, { value, accessibility: options?.keychainAccessible });
  });
  jest.mocked(getItemAsync).mockImplementation(async (key) => keychain.get(key)?.value ?? null);
  jest.mocked(deleteItemAsync).mockImplementation(async (key) => void keychain.delete(key));
  await phoneSecureStore.setItem("account", "secret");
});

test("a secret is stored for this device only", () => {
  expect(keychain.get("account")?.accessibility).toBe("this-device-only");
});

test("a secret is read by its key", async () => {
  expect(await phoneSecureStore.getItem("account")).toBe("secret");
});

test("a removed secret reads as null", async () => {
  await phoneSecureStore.removeItem("account");

  expect(await phoneSecureStore.getItem("account")).toBeNull();
});

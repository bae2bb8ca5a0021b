import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { phoneSecureStore } from "@/device/secure-store";

jest.mock("expo-secure-store", () => ({
  ...jest.createMockFromModule<object>("expo-secure-store"),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
}));

const EXPECTED_OPTIONS = { keychainAccessible: "this-device-only" };

test("a secret is stored for this device only", async () => {
  await phoneSecureStore.setItem("account", "secret");

  expect(setItemAsync).toHaveBeenCalledWith("account", "secret", EXPECTED_OPTIONS);
});

test("a secret is read by its key", async () => {
  jest.mocked(getItemAsync).mockImplementation(async (key) => `value of ${key}`);

  expect(await phoneSecureStore.getItem("account")).toBe("value of account");
});

test("a secret is removed by its key", async () => {
  await phoneSecureStore.removeItem("account");

  expect(deleteItemAsync).toHaveBeenCalledWith("account", EXPECTED_OPTIONS);
});

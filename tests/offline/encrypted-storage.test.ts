import { EncryptedStorage } from "@/offline/encrypted-storage";

import { createFakeAdapters } from "../support/fake-adapters";

// Before Android 10, Cipher.getOutputSize includes the 16-byte tag when decrypting, and
// expo-crypto returns the whole buffer of that size.
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("expo-crypto");
  return {
    ...crypto,
    aesDecryptAsync: async (...args: unknown[]) =>
      Uint8Array.of(...(await crypto.aesDecryptAsync(...args)), ...new Uint8Array(16)),
  };
});

test("a file keeps its length on Android 9", async () => {
  const storage = await EncryptedStorage.open("nurse", createFakeAdapters());

  await storage.writeFile("attachment", Uint8Array.of(7, 0));

  expect([...(await storage.readFile("attachment"))!]).toEqual([7, 0]);
});

test("a JSON value is readable on Android 9", async () => {
  const storage = await EncryptedStorage.open("nurse", createFakeAdapters());

  await storage.writeValue("outbox/1", { text: "Hazır" });

  expect((await storage.readValues("outbox/")).values).toEqual([{ text: "Hazır" }]);
});

import { aesDecryptAsync } from "expo-crypto";

import { useConnectionStore } from "@/stores/connection-store";

import { mockApi } from "../../support/fake-api";
import { enqueueAttachment } from "../../support/files";
import { buildResult, parseItems } from "../../support/outbox";
import { openTestSession, waitForEmptyOutbox } from "../../support/user-session";

jest.mock("@/lib/backoff", () => ({ getRetryDelayMs: () => 0 }));
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("expo-crypto");
  const { randomUUID } = jest.requireActual("node:crypto");
  return { ...crypto, randomUUID, aesDecryptAsync: jest.fn(crypto.aesDecryptAsync) };
});

test.each([1, 4])("a queued file is uploaded after %i failed decryptions", async (failureCount) => {
  const uploadFile = jest.fn(() => ({}));
  mockApi({
    "POST /files": uploadFile,
    "POST /sync/outbox": (request) => ({
      results: parseItems(request).map((item) => buildResult(item)),
    }),
  });
  useConnectionStore.setState({ isDeviceOnline: false });
  const session = await openTestSession();
  await enqueueAttachment(session);
  for (let index = 0; index < failureCount; index++) {
    jest.mocked(aesDecryptAsync).mockRejectedValueOnce(new Error("OutOfMemoryError"));
  }

  useConnectionStore.setState({ isDeviceOnline: true });

  await waitForEmptyOutbox(session);
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

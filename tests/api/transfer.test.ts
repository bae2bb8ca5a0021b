import type { AxiosProgressEvent } from "axios";

import type { RequestOptions } from "@/api/client";
import { downloadBytes, EXPORT_START_TIMEOUT_MS, runTransfer } from "@/api/transfer";

jest.useFakeTimers();

/** Starts a request that gets no response, and rejects when it is aborted. */
function startTransfer() {
  let options!: RequestOptions;
  const error = runTransfer((requestOptions) => {
    options = requestOptions;
    return new Promise((_resolve, reject) => options.signal?.addEventListener?.("abort", reject));
  }).catch((cause: unknown) => cause);
  return { options, error };
}

test.each(["onUploadProgress", "onDownloadProgress"] as const)(
  "a transfer exceeds 15 s while %s is called",
  (callbackName) => {
    const { options } = startTransfer();

    for (const progress of [0.2, 0.4, 0.6, 0.8]) {
      jest.advanceTimersByTime(14_000);
      options[callbackName]?.({ progress } as AxiosProgressEvent);
    }

    expect(options).toMatchObject({ timeout: 0, signal: { aborted: false } });
  },
);

test("an export may take 59 s until its first byte", () => {
  const download = jest.fn((_options: RequestOptions) => new Promise<Blob>(jest.fn()));
  void downloadBytes(download, EXPORT_START_TIMEOUT_MS);

  jest.advanceTimersByTime(59_000);

  expect(download.mock.lastCall?.[0].signal?.aborted).toBe(false);
});

test("a transfer times out after 15 s without progress", async () => {
  const { error } = startTransfer();

  jest.advanceTimersByTime(15_000);

  expect(await error).toMatchObject({ code: "timeout" });
});

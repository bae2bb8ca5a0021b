import type { AxiosProgressEvent } from "axios";

import { REQUEST_TIMEOUT_MS, type RequestOptions } from "@/api/client";
import { AppError } from "@/api/errors";

// Progress counts the bytes that the system has buffered, which a slow network still has to send.
const UPLOAD_RESPONSE_TIMEOUT_MS = 60_000;

/** The server builds a whole export before it sends the first byte. */
export const EXPORT_START_TIMEOUT_MS = 60_000;

export type Download = (options: RequestOptions) => Promise<Blob>;

interface TransferOptions {
  signal?: AbortSignal;
  /** The limit on the time until the first progress. */
  startTimeoutMs?: number;
  /** `ratio` is from 0 to 1. */
  onUploadProgress?: (ratio: number) => void;
}

/** Sends a request of any duration, which times out only after 15 s without progress. */
export async function runTransfer<T>(
  send: (options: RequestOptions) => Promise<T>,
  { signal, startTimeoutMs = REQUEST_TIMEOUT_MS, onUploadProgress }: TransferOptions = {},
): Promise<T> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  }

  function handleUploadProgress({ progress = 0 }: AxiosProgressEvent): void {
    restartTimer(progress < 1 ? REQUEST_TIMEOUT_MS : UPLOAD_RESPONSE_TIMEOUT_MS);
    onUploadProgress?.(progress);
  }

  if (signal?.aborted) abortRequest();
  signal?.addEventListener("abort", abortRequest);
  restartTimer(startTimeoutMs);
  try {
    return await send({
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: handleUploadProgress,
      onDownloadProgress: () => restartTimer(REQUEST_TIMEOUT_MS),
    });
  } catch (error) {
    if (!controller.signal.aborted || signal?.aborted) throw error;
    throw new AppError(0, { code: "timeout", message: "transfer stopped making progress" });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}

export async function downloadBytes(
  download: Download,
  startTimeoutMs?: number,
): Promise<Uint8Array> {
  // The generated functions declare a Blob, which has no arrayBuffer() in React Native.
  const body: unknown = await runTransfer(
    (options) => download({ ...options, responseType: "arraybuffer" }),
    { startTimeoutMs },
  );
  return new Uint8Array(body as ArrayBuffer);
}

import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { createStore } from "zustand/vanilla";

import { sendWithNativeDownloads } from "@/api/download-adapter";
import { AppError, convertToAppError } from "@/api/errors";
import type { TokenManager } from "@/api/token-manager";
import { recordServerTime } from "@/lib/clock";
import { setServerReachable, useConnectionStore } from "@/stores/connection-store";

export const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestOptions extends AxiosRequestConfig {
  isAnonymous?: boolean;
}

/** Options of a request that carries no access token. */
export const ANONYMOUS: RequestOptions = { isAnonymous: true };

export const httpClient = axios.create({
  adapter: sendWithNativeDownloads,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

interface ApiState {
  /** Empty until the user enters the server's address. */
  baseUrl: string;
  /** True if the address is compiled into the app. */
  isBaseUrlFixed: boolean;
  tokenManager: TokenManager | null;
}

/** The server and the user that the generated API functions address. */
export const apiStore = createStore<ApiState>(() => ({
  baseUrl: "",
  isBaseUrlFixed: true,
  tokenManager: null,
}));

/** The server sends HTML only as an attached file, so a page comes from a proxy or a portal. */
function isWebPage({ headers }: AxiosResponse): boolean {
  return String(headers["content-type"]).startsWith("text/html") && !headers["content-disposition"];
}

/** Android reports its own timeout as a network failure, so the request is aborted from here. */
async function requestWithTimeout<T>({
  timeout: timeoutMs = REQUEST_TIMEOUT_MS,
  ...config
}: AxiosRequestConfig): Promise<AxiosResponse<T>> {
  if (timeoutMs === 0) return httpClient.request<T>(config);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  if (config.signal?.aborted) abortRequest();
  config.signal?.addEventListener?.("abort", abortRequest);
  try {
    return await httpClient.request<T>({ ...config, signal: controller.signal });
  } catch (error) {
    if (!controller.signal.aborted || config.signal?.aborted) throw error;
    throw new AppError(0, { code: "timeout", message: `${config.url} exceeded ${timeoutMs} ms` });
  } finally {
    clearTimeout(timer);
    config.signal?.removeEventListener?.("abort", abortRequest);
  }
}

async function performRequest<T>(config: AxiosRequestConfig, accessToken?: string): Promise<T> {
  if (!useConnectionStore.getState().isDeviceOnline) throw new AppError(0, { code: "offline" });
  const requestedAt = Date.now();
  try {
    const response = await requestWithTimeout<T>({
      baseURL: apiStore.getState().baseUrl,
      ...config,
      headers: { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` },
    });
    if (isWebPage(response)) {
      throw new AppError(0, { code: "offline", message: `${config.url} returned a web page` });
    }
    setServerReachable(true);
    // A download can take minutes, which makes its date a poor measure of the clock.
    if (!config.responseType) recordServerTime(Date.parse(response.headers.date), requestedAt);
    return response.data;
  } catch (cause) {
    const error = convertToAppError(cause);
    const isUnreachable = error.code === "offline" || error.code === "certificate_untrusted";
    if (isUnreachable && !axios.isCancel(cause)) setServerReachable(false, error.code);
    // An error body comes from the server itself. A 503 is an outage, as it is for the socket.
    if (error.status > 0 && error.status !== 503 && error.code !== "server_unavailable")
      setServerReachable(true);
    throw error;
  }
}

/** Sends every generated API call. It rejects only with AppError. */
export function sendRequest<T>(config: AxiosRequestConfig, options?: RequestOptions): Promise<T> {
  const { isAnonymous, ...request } = { ...config, ...options };
  // Read once, so that a retry never carries the token of a user who signed in meanwhile.
  const { tokenManager } = apiStore.getState();
  if (isAnonymous || !tokenManager) return performRequest<T>(request);
  return tokenManager.authorizeRequest((accessToken) => performRequest<T>(request, accessToken));
}

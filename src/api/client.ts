import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { createStore } from "zustand/vanilla";

import { AppError, convertToAppError } from "@/api/errors";
import type { TokenManager } from "@/api/token-manager";
import { setServerReachable, useConnectionStore } from "@/stores/connection-store";

export const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestOptions extends AxiosRequestConfig {
  isAnonymous?: boolean;
}

/** Options of a request that carries no access token. */
export const ANONYMOUS: RequestOptions = { isAnonymous: true };

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

/** The server and the user that the generated API functions address. */
export const apiStore = createStore<{ baseUrl: string; tokenManager: TokenManager | null }>(() => ({
  baseUrl: "",
  tokenManager: null,
}));

/** The server sends HTML only as an attached file, so a page comes from a proxy or a portal. */
function isWebPage({ headers }: AxiosResponse): boolean {
  return String(headers["content-type"]).startsWith("text/html") && !headers["content-disposition"];
}

async function performRequest<T>(config: AxiosRequestConfig, accessToken?: string): Promise<T> {
  if (!useConnectionStore.getState().isDeviceOnline) throw new AppError(0, { code: "offline" });
  try {
    const response = await httpClient.request<T>({
      ...config,
      baseURL: apiStore.getState().baseUrl,
      headers: { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` },
    });
    if (isWebPage(response)) {
      throw new AppError(0, { code: "offline", message: `${config.url} returned a web page` });
    }
    setServerReachable(true);
    return response.data;
  } catch (cause) {
    const error = convertToAppError(cause);
    if (error.code === "offline" && !axios.isCancel(cause)) setServerReachable(false);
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

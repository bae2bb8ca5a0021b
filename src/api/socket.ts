import { AppState } from "react-native";
import { io, type Socket } from "socket.io-client";

import { apiStore, REQUEST_TIMEOUT_MS } from "@/api/client";
import { convertToAppError } from "@/api/errors";
import type { SocketCredentials, SocketFailure } from "@/api/generated/api.schemas";
import type { TokenManager } from "@/api/token-manager";
import { getRetryDelayMs } from "@/lib/backoff";
import { setServerReachable, useConnectionStore } from "@/stores/connection-store";

// The server disconnects a socket when its 15-minute access token expires.
const TOKEN_REFRESH_INTERVAL_MS = 12 * 60_000;
// The library's timeout covers only the transport, not the server's answer to the token.
const CONNECT_TIMEOUT_MS = 2 * REQUEST_TIMEOUT_MS;
// The server sends a ping every 25 s.
const MAX_PING_AGE_MS = 30_000;

export type ConnectError = Error & { data?: SocketFailure };

export function isTokenRejection(error: ConnectError): boolean {
  return error.data?.status === 401;
}

function canConnect(state: { isDeviceOnline: boolean; isSocketEnabled: boolean }): boolean {
  return state.isDeviceOnline && state.isSocketEnabled;
}

export function createSocket(tokenManager: TokenManager): Socket {
  return io(apiStore.getState().baseUrl, {
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
    // The library does not reconnect after a rejection or a server-side disconnect, so
    // maintainConnection handles every case.
    reconnection: false,
    timeout: REQUEST_TIMEOUT_MS,
    auth: (provide) => provide({ token: tokenManager.accessToken } satisfies SocketCredentials),
  });
}

/** Keeps `socket` connected and authenticated until the returned function is called. */
export function maintainConnection(socket: Socket, tokenManager: TokenManager): () => void {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let lastPingAt = 0;

  function updateConnection(): void {
    clearTimeout(reconnectTimer);
    if (isStopped || !canConnect(useConnectionStore.getState())) {
      socket.disconnect();
    } else if (!socket.connected) {
      reconnectTimer = setTimeout(handleConnectTimeout, CONNECT_TIMEOUT_MS);
      socket.connect();
    }
  }

  function handleConnectTimeout(): void {
    socket.disconnect();
    setServerReachable(false);
    scheduleReconnect();
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (!isStopped) reconnectTimer = setTimeout(updateConnection, getRetryDelayMs(failureCount++));
  }

  async function handleConnectError(error: ConnectError): Promise<void> {
    clearTimeout(reconnectTimer);
    socket.disconnect();
    if (!isTokenRejection(error)) {
      if (error.data?.status !== 429) setServerReachable(false);
      return scheduleReconnect();
    }
    const refreshError = await tokenManager.refreshTokens().catch(convertToAppError);
    // A rejected refresh locks the app; the next sign-in reconnects.
    if (refreshError?.code !== "invalid_token") scheduleReconnect();
  }

  function recordPing(): void {
    lastPingAt = Date.now();
    setServerReachable(true);
  }

  socket.on("connect", () => {
    clearTimeout(reconnectTimer);
    failureCount = 0;
    recordPing();
  });
  socket.io.on("ping", recordPing);
  socket.on("connect_error", handleConnectError);
  socket.on("disconnect", (reason) => {
    if (reason !== "io client disconnect") scheduleReconnect();
  });

  const unsubscribeFromTokens = tokenManager.subscribeToRefresh(() => {
    if (socket.connected) socket.emit("auth:refresh", { token: tokenManager.accessToken });
  });
  const unsubscribeFromNetwork = useConnectionStore.subscribe((state, previous) => {
    if (canConnect(state) !== canConnect(previous)) updateConnection();
  });
  // Timers stop while the phone sleeps, so the library's ping timeout would fire late.
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active" && socket.connected && Date.now() - lastPingAt > MAX_PING_AGE_MS) {
      socket.disconnect();
      updateConnection();
    }
  });
  const refreshTimer = setInterval(() => {
    // After a failure the token expires, and the rejected reconnect refreshes it.
    if (socket.connected) tokenManager.refreshTokens().catch(() => undefined);
  }, TOKEN_REFRESH_INTERVAL_MS);
  updateConnection();

  return () => {
    isStopped = true;
    clearInterval(refreshTimer);
    unsubscribeFromTokens();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    updateConnection();
    socket.off();
  };
}

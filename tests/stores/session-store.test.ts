import { waitFor } from "@testing-library/react-native";

import type { DeviceAdapters } from "@/device/adapters";
import { IDLE_TIMEOUT_MS } from "@/lib/idle-lock";
import { loadPhoneKey } from "@/offline/phone-key";
import { createSessionStore } from "@/stores/session-store";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";

import { createFakeAdapters } from "../support/fake-adapters";
import { createHttpError, mockApi } from "../support/fake-api";

let adapters: DeviceAdapters;
let store: ReturnType<typeof createSessionStore>;

function signIn(staffId: string) {
  const tokens = { staffId, accessToken: "access", refreshToken: "refresh" };
  return store.getState().actions.startSession(`${staffId}@example.org`, tokens);
}

async function restartOffline() {
  mockApi({});
  await store.getState().userSession?.close();
  store = createSessionStore(adapters);
  await store.getState().actions.restoreSession();
}

async function rejectRefresh() {
  mockApi({
    "POST /auth/refresh": (request) =>
      Promise.reject(createHttpError(request, 401, "invalid_token")),
  });
  await expect(store.getState().userSession?.tokenManager.refreshTokens()).rejects.toThrow();
  await waitFor(() => expect(store.getState().lockReason).toBe("refresh_rejected"));
}

beforeEach(async () => {
  mockApi({});
  adapters = createFakeAdapters();
  store = createSessionStore(adapters);
  await signIn("nurse");
});

afterEach(async () => {
  await store.getState().userSession?.close();
});

test("the lock of a rejected refresh survives a restart without a connection", async () => {
  await rejectRefresh();

  await restartOffline();

  expect(store.getState().lockReason).toBe("refresh_rejected");
});

test("a new code ends the lock of a rejected refresh for the next start too", async () => {
  await rejectRefresh();
  await signIn("nurse");

  await restartOffline();

  expect(store.getState().lockReason).toBeNull();
});

test("the idle lock survives a restart with the clock set back", async () => {
  const getTime = jest.spyOn(Date, "now");
  getTime.mockReturnValue(Date.now() + IDLE_TIMEOUT_MS);
  store.getState().actions.lockIfIdle();
  getTime.mockRestore();

  await restartOffline();

  expect(store.getState().lockReason).toBe("idle");
});

test("a phone that was changed to personal is confirmed by the next code", async () => {
  updateSettings({ deviceType: "personal", isDeviceTypeUnconfirmed: true });

  await signIn("nurse");

  expect(useSettingsStore.getState()).toMatchObject({
    deviceType: "personal",
    isDeviceTypeUnconfirmed: false,
  });
});

test("an unreadable account starts the app signed out", async () => {
  jest.spyOn(adapters.secureStore, "getItem").mockRejectedValue(new Error("decryption failed"));

  await restartOffline();

  expect(store.getState().userSession).toBeNull();
});

test("a session reopens after another user's sign-in failed on the phone", async () => {
  jest.spyOn(adapters.fileStorage, "listFiles").mockRejectedValueOnce(new Error("EIO"));
  await expect(signIn("colleague")).rejects.toThrow();

  await signIn("nurse");

  expect(store.getState().userSession?.isOpen).toBe(true);
});

test("a manual lock survives a restart", async () => {
  store.getState().actions.lockNow();

  await restartOffline();

  expect(store.getState().lockReason).toBe("manual");
});

test("the phone's own check ends a manual lock", async () => {
  jest.spyOn(adapters.deviceUnlock, "authenticateUser").mockResolvedValue(true);
  store.getState().actions.lockNow();

  await store.getState().actions.unlockWithDevice("");

  expect(store.getState().lockReason).toBeNull();
});

test("a refresh sends the phone's key, which Sign out keeps", async () => {
  const phoneKey = await loadPhoneKey(adapters.secureStore);
  await store.getState().actions.endSession();
  await signIn("colleague");
  const handleRefresh = jest.fn().mockReturnValue({ staffId: "colleague" });
  mockApi({ "POST /auth/refresh": handleRefresh });

  await store.getState().userSession?.tokenManager.refreshTokens();

  expect(phoneKey).toHaveLength(36);
  expect(JSON.parse(handleRefresh.mock.lastCall[0].data)).toMatchObject({ phoneKey });
});

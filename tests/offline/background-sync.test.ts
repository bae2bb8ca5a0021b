import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import type { NotificationRead } from "@/api/generated/api.schemas";
import { saveAccount } from "@/offline/account-storage";
import { runBackgroundSync } from "@/offline/background-sync";
import { directoryQuery } from "@/offline/directory/directory-query";
import { prefetchInbox } from "@/offline/notifications/inbox";
import { ownShiftsQuery } from "@/offline/shifts/shift-queries";
import type { UserSession } from "@/offline/user-session";
import { useConnectionStore } from "@/stores/connection-store";
import { updateSettings } from "@/stores/settings-store";
import { acquireSession } from "@/stores/shared-session";

import { DIRECTORY_ROUTES } from "../support/directory";
import { createFakeAdapters } from "../support/fake-adapters";
import { createHttpError, mockApi } from "../support/fake-api";
import { FakeSocket } from "../support/fake-socket";
import { buildNotification } from "../support/notifications";
import { buildResult, enqueueComment, parseItems } from "../support/outbox";

const API_URL = "https://koridor.test";
const TOKENS = { staffId: "nurse", accessToken: "access", refreshToken: "refresh" };
const HOUR_MS = 3_600_000;

let adapters: ReturnType<typeof createFakeAdapters>;
let server: { inbox: NotificationRead[]; shifts: object[]; receivedKinds: string[] };

function buildRoutes(): Parameters<typeof mockApi>[0] {
  return {
    ...DIRECTORY_ROUTES,
    "GET /notifications": () => ({ items: server.inbox, nextCursor: null }),
    "GET /notifications/unread-count": () => ({ unreadCount: server.inbox.length }),
    "GET /notifications/preferences": () => ({ language: "en", disabledCategories: ["leave"] }),
    "GET /shifts/mine": () => ({ items: server.shifts, nextCursor: null }),
    "POST /sync/outbox": (request) => {
      server.receivedKinds.push(...parseItems(request).map(({ kind }) => kind));
      return { results: parseItems(request).map((item) => buildResult(item)) };
    },
  };
}

/** Opens the app, runs `action` and closes the app. */
async function runWithScreens(action: (session: UserSession) => Promise<unknown>) {
  AppState.currentState = "active";
  const lease = acquireSession(API_URL, adapters, "screens");
  await action((await lease.restoredStore).getState().userSession!).finally(lease.release);
  AppState.currentState = "background";
}

function listAlerts() {
  return jest
    .mocked(adapters.pushGateway.send)
    .mock.calls.map(([, { title, body }]) => [title, body]);
}

function setIdleHours(hours: number) {
  return AsyncStorage.setItem("last-active-at", String(Date.now() - hours * HOUR_MS));
}

beforeEach(async () => {
  adapters = createFakeAdapters();
  server = { inbox: [buildNotification()], shifts: [], receivedKinds: [] };
  AppState.currentState = "background";
  jest.mocked(NetInfo.refresh).mockResolvedValue({ isConnected: true } as never);
  mockApi(buildRoutes());
  updateSettings({ deviceType: "personal" });
  await saveAccount(adapters.secureStore, { email: "nurse@example.org", tokens: TOKENS });
  await setIdleHours(0);
});

test("an edit that was made offline is sent", async () => {
  await runWithScreens((session) => {
    useConnectionStore.setState({ isDeviceOnline: false });
    return enqueueComment(session, "Done");
  });

  await runBackgroundSync(API_URL, adapters);

  expect(server.receivedKinds).toEqual(["task.comment"]);
});

test("an unread entry raises one alert over several runs", async () => {
  await runBackgroundSync(API_URL, adapters);
  await runBackgroundSync(API_URL, adapters);

  expect(listAlerts()).toEqual([["Restock the crash cart", "Elif Kaya assigned you a task."]]);
});

test.each([{ isRead: true }, { category: "leave" as const }])(
  "an entry with %j raises no alert",
  async (overrides) => {
    server.inbox = [buildNotification(overrides)];

    await runBackgroundSync(API_URL, adapters);

    expect(listAlerts()).toEqual([]);
  },
);

test("an entry that arrived while the app was in use raises no alert", async () => {
  await runWithScreens(prefetchInbox);

  await runBackgroundSync(API_URL, adapters);

  expect(listAlerts()).toEqual([]);
});

test("a locked shared phone gets one alert that names no record or person", async () => {
  server.inbox = [buildNotification({ id: "second" }), buildNotification()];
  updateSettings({ deviceType: "shared" });
  await setIdleHours(1);

  await runBackgroundSync(API_URL, adapters);

  expect(listAlerts()).toEqual([["New notification", "Sign in to Koridor to see it."]]);
});

test("a run marks nothing read and is not activity", async () => {
  const lastActiveAt = await AsyncStorage.getItem("last-active-at");

  await runBackgroundSync(API_URL, adapters);

  expect(server.receivedKinds).toEqual([]);
  expect(await AsyncStorage.getItem("last-active-at")).toBe(lastActiveAt);
});

test("a cancelled shift stops reminding", async () => {
  const [startAt, endAt] = [5, 13].map((hours) => new Date(Date.now() + hours * HOUR_MS).toJSON());
  server.shifts = [{ id: "shift", departmentId: "ward", location: "", startAt, endAt }];
  const replaceReminders = jest.mocked(adapters.pushGateway.replaceReminders);
  await runWithScreens(async ({ queryClient }) => {
    await queryClient.fetchQuery(directoryQuery);
    await queryClient.fetchQuery(ownShiftsQuery);
    await waitFor(() => expect(replaceReminders.mock.lastCall?.[1]).toHaveLength(1));
  });
  server.shifts = [];

  await runBackgroundSync(API_URL, adapters);

  expect(replaceReminders).toHaveBeenLastCalledWith("nurse", []);
});

test("a run and screens that open during it refresh the token once", async () => {
  const refreshTokens = jest.fn(() => ({ ...TOKENS, accessToken: "new", refreshToken: "next" }));
  mockApi({
    ...buildRoutes(),
    "POST /auth/refresh": refreshTokens,
    "GET /notifications/unread-count": (request) => {
      if (request.headers.Authorization === "Bearer new") return { unreadCount: 0 };
      throw createHttpError(request, 401, "invalid_token");
    },
  });

  await Promise.all([runBackgroundSync(API_URL, adapters), runWithScreens(prefetchInbox)]);

  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

test("a run leaves the session of open screens open", async () => {
  await runWithScreens(async (session) => {
    await runBackgroundSync(API_URL, adapters);

    expect(session.isOpen).toBe(true);
  });
});

test("a run without screens opens no socket", async () => {
  const connect = jest.spyOn(FakeSocket.prototype, "connect");

  await runBackgroundSync(API_URL, adapters);

  expect(connect).not.toHaveBeenCalled();
});

test("a run on a signed-out phone raises nothing", async () => {
  adapters = createFakeAdapters();

  await runBackgroundSync(API_URL, adapters);

  expect(listAlerts()).toEqual([]);
});

import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import type { NotificationRead } from "@/api/generated/api.schemas";
import type { NotificationTarget, PushGateway } from "@/device/adapters";

import { DIRECTORY_ROUTES } from "../support/directory";
import { createFakeAdapters } from "../support/fake-adapters";
import { mockApi } from "../support/fake-api";
import { buildNotification } from "../support/notifications";
import { layOutLists, renderApp } from "../support/render-app";
import { buildTask } from "../support/tasks";

const NOTIFICATION = buildNotification();

async function renderInbox(gatewayOverrides: Partial<PushGateway> = {}) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.pushGateway, gatewayOverrides);
  await renderApp("notifications", { adapters });
  return adapters;
}

function mockStartingTap(target: NotificationTarget) {
  return jest.fn((listener: (target: NotificationTarget) => void) => {
    listener(target);
    return () => undefined;
  });
}

function mockInbox(items: NotificationRead[]) {
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /tasks/offline-set": () => ({ items: [buildTask()], nextCursor: null }),
    "GET /notifications": () => ({ items, nextCursor: null }),
    "GET /notifications/unread-count": () => ({ unreadCount: items.length }),
  });
}

beforeEach(() => {
  AppState.currentState = "active";
  mockInbox([NOTIFICATION]);
});

test("the inbox shows its entries", async () => {
  await renderInbox();
  await screen.findByText("1 unread");

  layOutLists();

  expect(await screen.findByText("Restock the crash cart")).toBeOnTheScreen();
});

test("an entry whose record is gone says so", async () => {
  mockInbox([{ ...NOTIFICATION, isAvailable: false }]);
  await renderInbox();
  await screen.findByText("1 unread");
  layOutLists();

  expect(await screen.findByText(/This record was deleted/)).toBeOnTheScreen();
});

test("opening a task from Home marks each of its inbox entries read", async () => {
  mockInbox([{ ...NOTIFICATION, id: "comment", kind: "task_commented" }, NOTIFICATION]);
  await renderApp("");
  await screen.findByRole("button", { name: "Notifications, 2 unread" });

  fireEvent.press(await screen.findByText("Restock the crash cart"));
  fireEvent.press(await screen.findByRole("button", { name: "Back" }));

  expect(await screen.findByRole("button", { name: "Notifications" })).toBeOnTheScreen();
});

test("an undetermined permission is requested after sign-in", async () => {
  const requestPermission = jest.fn();

  await renderInbox({ getPermission: async () => "undetermined", requestPermission });

  await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
});

test("a denied permission leads to the system settings", async () => {
  const { openSystemSettings } = await renderInbox({ getPermission: async () => "denied" });

  fireEvent.press(await screen.findByRole("button", { name: "Open settings" }));

  await waitFor(() => expect(openSystemSettings).toHaveBeenCalledTimes(1));
});

test("a tap whose path is a tab leaves the screen above the tabs", async () => {
  await renderInbox({ subscribeToTaps: mockStartingTap({ staffId: "nurse", path: "shifts" }) });

  expect(await screen.findByRole("tab", { name: "Shifts", selected: true })).toBeOnTheScreen();
});

test("a tap on another user's notification opens nothing", async () => {
  const subscribeToTaps = mockStartingTap({ staffId: "colleague", path: "shifts" });

  await renderInbox({ subscribeToTaps });
  await waitFor(() => expect(subscribeToTaps).toHaveBeenCalled());

  expect(await screen.findByRole("heading", { name: "1 unread" })).toBeOnTheScreen();
});

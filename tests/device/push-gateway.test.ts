import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Push } from "@/api/generated/api.schemas";
import { phonePushGateway } from "@/device/push-gateway";
import { notifications as texts } from "@/locales/tr/notifications";

import pushData from "../../test-cases/push-data.json";
import { mockApi } from "../support/fake-api";
import { describePlatform } from "../support/platform";

// An automatic mock would load the library, whose Android modules jest-expo lacks.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const PUSH: Push = {
  kind: "message_received",
  category: "chat",
  recordId: "ward",
  title: "Intensive Care",
  body: "Mert Demir sent a message.",
  path: "chat/ward",
  notificationId: null,
};
const TARGET = { staffId: "nurse", path: "tasks/1", notificationId: "entry" };

function buildNotification(identifier: string, data?: object) {
  return { request: { identifier, content: { data } } } as Notifications.Notification;
}

const TAP = { actionIdentifier: "default", notification: buildNotification("entry", TARGET) };

beforeEach(() => {
  library.getLastNotificationResponse.mockReturnValue(null);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
});

test("a notification is shown while the app is in the foreground", async () => {
  const [handler] = library.setNotificationHandler.mock.lastCall!;

  expect(await handler!.handleNotification(TAP.notification)).toMatchObject({
    shouldShowBanner: true,
  });
});

test("register sends the token and the platform to the server", async () => {
  const handleRequest = jest.fn();
  mockApi({ "PUT /notifications/device": handleRequest });

  await phonePushGateway.register("installation");

  expect(handleRequest.mock.lastCall[0].data).toBe(
    JSON.stringify({ token: "installation", platform: Platform.OS }),
  );
});

test("a push is shown at once on its category's channel", async () => {
  await phonePushGateway.send("nurse", PUSH);

  expect(library.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: "chat/ward",
    content: {
      title: "Intensive Care",
      body: "Mert Demir sent a message.",
      sound: true,
      data: { staffId: "nurse", path: "chat/ward" },
    },
    trigger: { channelId: "chat" },
  });
});

test("replaceReminders replaces every scheduled notification except the unsent notice", async () => {
  const reminder = { id: "shift", fireAt: 2e12, title: "Shift", body: "08:00", path: "shifts" };
  library.getAllScheduledNotificationsAsync.mockResolvedValue(
    ["old-shift", "unsent-fault-report"].map((id) => buildNotification(id).request),
  );

  await phonePushGateway.replaceReminders("nurse", [reminder]);

  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([["old-shift"]]);
  expect(library.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { identifier: "shift", trigger: { type: "date", date: 2e12, channelId: "shifts" } },
  ]);
});

test("only matching notifications are dismissed", async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification("group-summary"),
    buildNotification("first", TARGET),
    buildNotification("second", { ...TARGET, path: "tasks/2" }),
  ]);

  await phonePushGateway.dismissNotifications(({ path }) => path === "tasks/2");

  expect(library.dismissNotificationAsync.mock.calls).toEqual([["second"]]);
});

test("a tap is reported with its target", () => {
  const listener = jest.fn();
  phonePushGateway.subscribeToTaps(listener);
  const [emitTap] = library.addNotificationResponseReceivedListener.mock.lastCall!;

  emitTap(TAP);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test("a tap on a vendor's push, with the server's data, is reported with its target", () => {
  const listener = jest.fn();
  const notification = buildNotification("vendor-message", pushData.data);
  library.getLastNotificationResponse.mockReturnValue({ ...TAP, notification });

  phonePushGateway.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[pushData.data]]);
});

test("the tap that started the app is reported once", () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(TAP);

  phonePushGateway.subscribeToTaps(listener);
  phonePushGateway.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
])("the permission %j is %s", async (response, expectedStatus) => {
  library.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );

  expect(await phonePushGateway.getPermission()).toBe(expectedStatus);
});

describePlatform("android", () => {
  test("a category gets a named channel that shows banners", async () => {
    await phonePushGateway.defineChannels(texts.categories);

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith("tasks", {
      name: "Görevler",
      importance: Notifications.AndroidImportance.HIGH,
    });
  });
});

import { waitFor } from "@testing-library/react-native";

import { setCategoryEnabled } from "@/offline/notifications/preferences";
import { replaceReminders } from "@/offline/notifications/reminders";
import type { UserSession } from "@/offline/user-session";

import { mockApi } from "../../support/fake-api";
import { openTestSession } from "../../support/user-session";

const START_TIME = Date.now();

function buildReminder(offsetHours: number) {
  const fireAt = START_TIME + offsetHours * 3_600_000;
  return { id: `in ${offsetHours} h`, fireAt, title: "Shift", body: "08:00", path: "shifts" };
}

function listScheduledIds({ adapters }: UserSession) {
  const [, reminders] = jest.mocked(adapters.pushGateway.replaceReminders).mock.lastCall!;
  return reminders.map(({ id }) => id);
}

async function openSessionWithReminders(offsetsInHours: number[]) {
  mockApi({});
  const session = await openTestSession();
  await replaceReminders(session, offsetsInHours.map(buildReminder));
  return session;
}

test("a past reminder is not scheduled", async () => {
  const session = await openSessionWithReminders([-1, 1]);

  expect(listScheduledIds(session)).toEqual(["in 1 h"]);
});

test("only the nearest 60 reminders are scheduled", async () => {
  const session = await openSessionWithReminders(
    Array.from({ length: 70 }, (_, index) => 70 - index),
  );

  expect(listScheduledIds(session).at(-1)).toBe("in 60 h");
});

test("an unchanged list is not scheduled again", async () => {
  const session = await openSessionWithReminders([1]);
  jest.mocked(session.adapters.pushGateway.replaceReminders).mockClear();

  await replaceReminders(session, [buildReminder(1)]);

  expect(session.adapters.pushGateway.replaceReminders).not.toHaveBeenCalled();
});

test("reminders follow the shifts toggle without a connection", async () => {
  const session = await openSessionWithReminders([1]);

  await setCategoryEnabled(session, "shifts", false);
  await waitFor(() => expect(listScheduledIds(session)).toEqual([]));
  await setCategoryEnabled(session, "shifts", true);

  await waitFor(() => expect(listScheduledIds(session)).toEqual(["in 1 h"]));
});

test("signing out erases the reminders", async () => {
  const session = await openSessionWithReminders([1]);

  await session.eraseData();

  expect(listScheduledIds(session)).toEqual([]);
});

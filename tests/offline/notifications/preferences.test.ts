import {
  isCategoryEnabled,
  setCategoryEnabled,
  synchronizePreferences,
} from "@/offline/notifications/preferences";

import { mockApi } from "../../support/fake-api";
import { openTestSession } from "../../support/user-session";

function mockServer(disabledCategories: string[]) {
  const server = { preferences: { language: "en", disabledCategories }, onWrite: jest.fn() };
  mockApi({
    "GET /notifications/preferences": () => server.preferences,
    "PUT /notifications/preferences": async (request) => {
      server.preferences = JSON.parse(request.data);
      await server.onWrite();
    },
  });
  return server;
}

test("an unsent toggle survives a restart", async () => {
  mockApi({});
  const session = await openTestSession();
  await setCategoryEnabled(session, "chat", false);
  await session.close();

  expect(isCategoryEnabled(await openTestSession(session.adapters), "chat")).toBe(false);
});

test("a toggle keeps what another phone switched off", async () => {
  const server = mockServer(["tasks"]);
  const session = await openTestSession();

  await setCategoryEnabled(session, "chat", false);
  await synchronizePreferences(session);

  expect(server.preferences.disabledCategories).toEqual(["tasks", "chat"]);
});

test("a toggle that is switched back during its request is not lost", async () => {
  const server = mockServer([]);
  const session = await openTestSession();
  server.onWrite.mockImplementationOnce(() => setCategoryEnabled(session, "chat", true));

  await setCategoryEnabled(session, "chat", false);
  await synchronizePreferences(session);

  expect(server.onWrite).toHaveBeenCalledTimes(2);
  expect(server.preferences.disabledCategories).toEqual([]);
});

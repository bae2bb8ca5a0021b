import type { DirectoryUpdate } from "@/api/generated/api.schemas";
import { getCachedDirectory } from "@/offline/directory/directory-query";
import type { UserSession } from "@/offline/user-session";

import { buildConversation } from "../../support/chat";
import { buildDirectoryUpdate, buildStaff, DIRECTORY_ROUTES } from "../../support/directory";
import { mockApi } from "../../support/fake-api";
import { openTestSession } from "../../support/user-session";

const RENAME = buildDirectoryUpdate({ staff: [buildStaff("colleague", { fullName: "Mert Ak" })] });

const routes = {
  "GET /organization": jest.fn(DIRECTORY_ROUTES["GET /organization"]),
  "GET /organization/changes": jest.fn<DirectoryUpdate | null, []>(
    DIRECTORY_ROUTES["GET /organization/changes"],
  ),
  "GET /staff": jest.fn(DIRECTORY_ROUTES["GET /staff"]),
  "GET /conversations": jest.fn(() => ({ items: [buildConversation()], nextCursor: null })),
};

async function connectSession() {
  const session = await openTestSession();
  session.socket.acceptConnection();
  await jest.advanceTimersByTimeAsync(0);
  // The other domains' failed requests are repeated only while the socket is connected.
  session.socket.disconnect();
  await jest.advanceTimersByTimeAsync(60_000);
  Object.values(routes).forEach((handleRequest) => handleRequest.mockClear());
  return session;
}

function getColleagueName(session: UserSession) {
  return getCachedDirectory(session)?.getStaff("colleague")?.fullName;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockApi(routes);
});

afterEach(() => jest.useRealTimers());

test("a live update is applied at once", async () => {
  const session = await connectSession();

  session.socket.receiveEvent("directory:update", RENAME);

  expect(getColleagueName(session)).toBe("Mert Ak");
});

test("a live update survives a restart", async () => {
  const session = await connectSession();
  session.socket.receiveEvent("directory:update", RENAME);
  await session.close();

  expect(getColleagueName(await openTestSession(session.adapters))).toBe("Mert Ak");
});

test.each([
  [1, 0],
  [2, 1],
])("a live update after version %i causes %i requests", async (afterVersion, expectedCount) => {
  const { socket } = await connectSession();

  socket.receiveEvent("directory:update", { ...RENAME, afterVersion, version: 3 });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(routes["GET /organization/changes"]).toHaveBeenCalledTimes(expectedCount);
});

test("a reconnect fetches a missed change without the staff list", async () => {
  const session = await connectSession();
  routes["GET /organization/changes"].mockReturnValueOnce(RENAME);

  await session.refetchOfflineSet();

  expect(getColleagueName(session)).toBe("Mert Ak");
  expect(routes["GET /staff"]).not.toHaveBeenCalled();
});

test("the directory is downloaded again if the server cannot list the changes", async () => {
  const session = await connectSession();
  routes["GET /organization/changes"].mockReturnValueOnce(null);

  await session.refetchOfflineSet();

  expect(routes["GET /staff"]).toHaveBeenCalledTimes(1);
});

test("a change during the first download is not missed", async () => {
  routes["GET /organization/changes"].mockReturnValueOnce(RENAME);
  const session = await openTestSession();

  await session.refetchOfflineSet();

  expect(getColleagueName(session)).toBe("Mert Ak");
});

test("a slow response does not replace a live update", async () => {
  const session = await connectSession();
  routes["GET /organization/changes"].mockImplementationOnce(() => {
    session.socket.receiveEvent("directory:update", RENAME);
    return buildDirectoryUpdate({ version: 1 });
  });

  await session.refetchOfflineSet();

  expect(getColleagueName(session)).toBe("Mert Ak");
});

test.each([
  ["department", 1],
  ["other-department", 0],
])("a new person in %s refetches the chat list %i times", async (departmentId, expectedCount) => {
  const { socket } = await connectSession();
  const staff = [buildStaff("new", { departmentId })];

  socket.receiveEvent("directory:update", buildDirectoryUpdate({ staff }));
  await jest.advanceTimersByTimeAsync(1000);

  expect(routes["GET /conversations"]).toHaveBeenCalledTimes(expectedCount);
});

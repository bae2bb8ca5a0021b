import { AppState } from "react-native";

import { mockApi } from "../support/fake-api";
import { openTestSession } from "../support/user-session";

beforeEach(() => {
  mockApi({});
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test("a connection that the server neither accepts nor rejects is opened again", async () => {
  const { socket } = await openTestSession();
  const connect = jest.spyOn(socket, "connect");

  await jest.advanceTimersByTimeAsync(31_000);

  expect(connect).toHaveBeenCalledTimes(1);
});

test("an accepted connection stays open", async () => {
  const { socket } = await openTestSession();
  socket.acceptConnection();

  await jest.advanceTimersByTimeAsync(31_000);

  expect(socket.connected).toBe(true);
});

test.each([
  [10_000, 0],
  [600_000, 1],
])("resuming %d ms after the last ping reconnects %d times", async (elapsedMs, expectedCount) => {
  const { socket } = await openTestSession();
  socket.acceptConnection();
  const connect = jest.spyOn(socket, "connect");
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  jest.setSystemTime(Date.now() + elapsedMs);

  emitAppState("active");

  expect(connect).toHaveBeenCalledTimes(expectedCount);
});

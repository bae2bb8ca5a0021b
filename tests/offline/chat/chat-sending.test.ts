import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";

import { enqueueMessage, enqueueReadMark } from "@/offline/chat/chat-outbox";
import { useConnectionStore } from "@/stores/connection-store";

import { CHANNEL_ID } from "../../support/chat";
import { FakeChatServer, listStoredBodies } from "../../support/chat-server";
import { mockApi } from "../../support/fake-api";
import { openTestSession, waitForEmptyOutbox } from "../../support/user-session";

jest.mock("@/lib/backoff", () => ({ getRetryDelayMs: () => 1 }));

const ACK_TIMEOUT_ERROR = new Error("operation has timed out");
let server: FakeChatServer;

beforeEach(() => {
  server = new FakeChatServer();
});

/** Sends a message that gets no ack until it has failed. The socket works again afterwards. */
async function sendUntilFailed({ isStoredByServer = false } = {}) {
  const session = await server.connectSession();
  session.socket.emitWithAck.mockImplementation(async (_, item) => {
    if (isStoredByServer) server.applyItem(item);
    throw ACK_TIMEOUT_ERROR;
  });
  await enqueueMessage(session, CHANNEL_ID, { body: "Pump 12 is out of use" });
  await waitFor(() => expect(session.outbox.entries[0]?.state).toBe("failed"));
  session.socket.emitWithAck.mockImplementation(async (_, item) => server.applyItem(item));
  return session;
}

test("a message whose ack is lost is sent again with the same ids and stored once", async () => {
  const session = await server.connectSession();
  session.socket.emitWithAck.mockImplementationOnce(async (_, item) => {
    session.socket.receiveEvent("message:new", server.applyItem(item).record);
    throw ACK_TIMEOUT_ERROR;
  });

  const { item } = await enqueueMessage(session, CHANNEL_ID, { body: "Pump 12 is out of use" });
  await waitForEmptyOutbox(session);

  expect(session.socket.emitWithAck.mock.calls).toEqual([
    ["message:send", item],
    ["message:send", item],
  ]);
  expect(listStoredBodies(session)).toEqual(["Pump 12 is out of use"]);
});

test("a message fails after five attempts while connected", async () => {
  const session = await sendUntilFailed();

  expect(session.socket.emitWithAck).toHaveBeenCalledTimes(5);
});

test("an hour in airplane mode uses no attempt", async () => {
  const session = await server.connectSession();
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  useConnectionStore.setState({ isDeviceOnline: false });
  await enqueueMessage(session, CHANNEL_ID, { body: "Pump 12 is out of use" });

  await jest.advanceTimersByTimeAsync(60 * 60_000);
  jest.useRealTimers();

  expect(session.outbox.entries).toMatchObject([{ state: "pending", attempts: 0 }]);
});

test("messages wait in order while Wi-Fi cannot reach the server", async () => {
  let requestCount = 0;
  mockApi({
    "POST /sync/outbox": () => {
      requestCount++;
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    },
  });
  const session = await openTestSession();
  await enqueueMessage(session, CHANNEL_ID, { body: "First" });
  await waitFor(() => expect(requestCount).toBeGreaterThan(10));
  await enqueueMessage(session, CHANNEL_ID, { body: "Second" });

  mockApi(server.routes);

  await waitForEmptyOutbox(session);
  expect(server.messages.map(({ body }) => body)).toEqual(["First", "Second"]);
});

test("a manual retry sends a failed message", async () => {
  const session = await sendUntilFailed();

  await session.outbox.retryEntry(session.outbox.entries[0]!);
  await waitForEmptyOutbox(session);

  expect(listStoredBodies(session)).toEqual(["Pump 12 is out of use"]);
});

test("a failed message does not hold back a later one", async () => {
  const session = await sendUntilFailed();

  await enqueueMessage(session, CHANNEL_ID, { body: "Use the spare" });

  await waitFor(() => expect(listStoredBodies(session)).toEqual(["Use the spare"]));
});

test("a failed message that did reach the server leaves the outbox at the next catch-up", async () => {
  const session = await sendUntilFailed({ isStoredByServer: true });

  session.socket.acceptConnection();
  await waitForEmptyOutbox(session);

  expect(listStoredBodies(session)).toEqual(["Pump 12 is out of use"]);
});

test("messages written offline survive a restart and arrive in order", async () => {
  const session = await server.connectSession();
  useConnectionStore.setState({ isDeviceOnline: false });
  await enqueueMessage(session, CHANNEL_ID, { body: "First" });
  await enqueueMessage(session, CHANNEL_ID, { body: "Second" });
  await session.close();
  const restartedSession = await openTestSession(session.adapters);

  useConnectionStore.setState({ isDeviceOnline: true });
  await waitForEmptyOutbox(restartedSession);

  expect(listStoredBodies(restartedSession)).toEqual(["First", "Second"]);
});

test("reading offline queues only the highest read mark", async () => {
  const session = await server.connectSession();
  useConnectionStore.setState({ isDeviceOnline: false });

  await enqueueReadMark(session, CHANNEL_ID, 3);
  await enqueueReadMark(session, CHANNEL_ID, 8);

  expect(session.outbox.entries).toMatchObject([{ item: { payload: { sequenceNumber: 8 } } }]);
});

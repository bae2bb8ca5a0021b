import { waitFor } from "@testing-library/react-native";
import type { InternalAxiosRequestConfig } from "axios";

import type { OutboxItem, OutboxResult } from "@/api/generated/api.schemas";
import { enqueueReadMark } from "@/offline/chat/chat-outbox";
import { findLocalFile, loadFileBytes } from "@/offline/files/file-access";
import type { UserSession } from "@/offline/user-session";
import { useConnectionStore } from "@/stores/connection-store";

import { createHttpError, mockApi } from "../../support/fake-api";
import { enqueueAttachment } from "../../support/files";
import { buildResult, enqueueComment, parseItems } from "../../support/outbox";
import { openTestSession, waitForEmptyOutbox } from "../../support/user-session";

const FILE_NOT_UPLOADED: Partial<OutboxResult> = {
  status: 422,
  error: { code: "file_not_uploaded", message: "", params: {} },
};

/** `requestLog` receives "upload" or an item's kind, in the order of arrival. */
function mockServer() {
  const requestLog: string[] = [];
  const handleUpload = jest.fn<unknown, [InternalAxiosRequestConfig]>();
  const handleItem = jest.fn((item: OutboxItem) => buildResult(item));
  mockApi({
    "POST /files": (request) => {
      requestLog.push("upload");
      return handleUpload(request);
    },
    "POST /sync/outbox": (request) => {
      requestLog.push(...parseItems(request).map(({ kind }) => kind));
      return { results: parseItems(request).map((item) => handleItem(item)) };
    },
  });
  return { requestLog, handleUpload, handleItem };
}

function failWith(status: number, code: string) {
  return (request: InternalAxiosRequestConfig) =>
    Promise.reject(createHttpError(request, status, code));
}

// An unfinished upload would leave its timeout running.
const uploadFinishers: (() => void)[] = [];
afterEach(() => uploadFinishers.splice(0).forEach((finishUpload) => finishUpload()));

/** Queues an attachment and returns while its upload waits for `finishUpload`. */
async function startSlowUpload(
  session: UserSession,
  { handleUpload }: ReturnType<typeof mockServer>,
  conversationId?: string,
) {
  let finishUpload!: () => void;
  handleUpload.mockClear();
  handleUpload.mockReturnValueOnce(new Promise<void>((resolve) => (finishUpload = resolve)));
  uploadFinishers.push(finishUpload);
  const { entry } = await enqueueAttachment(session, conversationId);
  await waitFor(() => expect(handleUpload).toHaveBeenCalled());
  return { entry, finishUpload };
}

test("a file that was queued before a restart is uploaded before its item", async () => {
  const { requestLog } = mockServer();
  useConnectionStore.setState({ isDeviceOnline: false });
  const session = await openTestSession();
  await enqueueAttachment(session);
  await session.close();
  const restartedSession = await openTestSession(session.adapters);

  useConnectionStore.setState({ isDeviceOnline: true });

  await waitForEmptyOutbox(restartedSession);
  expect(requestLog).toEqual(["upload", "message.send"]);
});

test("an item whose response is lost is repeated without its upload", async () => {
  const { requestLog, handleItem } = mockServer();
  handleItem.mockImplementationOnce(() => {
    throw new Error("connection reset");
  });
  const session = await openTestSession();

  await enqueueAttachment(session);

  await waitForEmptyOutbox(session);
  expect(requestLog).toEqual(["upload", "message.send", "message.send"]);
});

test("an expired upload is repeated, and its item is sent under a new id", async () => {
  const { requestLog, handleItem } = mockServer();
  handleItem.mockImplementationOnce((item) => buildResult(item, FILE_NOT_UPLOADED));
  const session = await openTestSession();

  await enqueueAttachment(session);

  await waitForEmptyOutbox(session);
  expect(requestLog).toEqual(["upload", "message.send", "upload", "message.send"]);
  expect(new Set(handleItem.mock.calls.map(([item]) => item.id)).size).toBe(2);
});

test("an item is sent although the server already has its file", async () => {
  const { requestLog, handleUpload } = mockServer();
  handleUpload.mockImplementation(failWith(409, "already_exists"));
  const session = await openTestSession();

  await enqueueAttachment(session);

  await waitForEmptyOutbox(session);
  expect(requestLog).toEqual(["upload", "message.send"]);
});

test("a rejected upload fails its entry and keeps the file", async () => {
  mockServer().handleUpload.mockImplementation(failWith(413, "file_too_large"));
  const session = await openTestSession();

  const { fileId } = await enqueueAttachment(session);

  await waitFor(() => expect(session.outbox.entries).toMatchObject([{ state: "failed" }]));
  expect(findLocalFile(session, fileId)?.name).toBe("Roster.pdf");
});

test("an unavailable file store does not block other records", async () => {
  const { requestLog, handleUpload } = mockServer();
  handleUpload.mockImplementation(failWith(503, "file_store_unavailable"));
  const session = await openTestSession();
  await enqueueAttachment(session);

  await enqueueComment(session, "Done");

  await waitFor(() => expect(requestLog).toContain("task.comment"));
});

test("a slow upload does not hold back another record's edit", async () => {
  const server = mockServer();
  const session = await openTestSession();
  await startSlowUpload(session, server);

  await enqueueComment(session, "Done");

  await waitFor(() => expect(server.requestLog).toEqual(["upload", "task.comment"]));
});

test("a slow upload does not hold back another record's file", async () => {
  const server = mockServer();
  const session = await openTestSession();
  await startSlowUpload(session, server);

  await enqueueAttachment(session, "other-conversation");

  await waitFor(() => expect(server.requestLog).toEqual(["upload", "upload", "message.send"]));
});

test("a third upload starts when one of two has finished", async () => {
  const server = mockServer();
  const session = await openTestSession();
  const { finishUpload } = await startSlowUpload(session, server, "first");
  await startSlowUpload(session, server, "second");
  await enqueueAttachment(session, "third");
  await session.outbox.waitForRejection(await enqueueComment(session, "Done"), 10_000);
  server.requestLog.length = 0;

  finishUpload();

  await waitFor(() =>
    expect(server.requestLog).toEqual(["message.send", "upload", "message.send"]),
  );
});

test("a later edit of the same record waits for a slow upload", async () => {
  const server = mockServer();
  const session = await openTestSession();
  const { finishUpload } = await startSlowUpload(session, server);
  await enqueueReadMark(session, "conversation", 1);
  await session.outbox.waitForRejection(await enqueueComment(session, "Done"), 10_000);

  finishUpload();

  await waitForEmptyOutbox(session);
  expect(server.requestLog.slice(2)).toEqual(["message.send", "conversation.mark_read"]);
});

test("an entry that is discarded during its upload is not sent", async () => {
  const server = mockServer();
  const session = await openTestSession();
  const { entry, finishUpload } = await startSlowUpload(session, server);

  await session.outbox.removeEntries([entry]);
  finishUpload();
  await enqueueComment(session, "Done");

  await waitForEmptyOutbox(session);
  expect(server.requestLog).toEqual(["upload", "task.comment"]);
});

test("an item is not sent as the user who signed in during its upload", async () => {
  const server = mockServer();
  const session = await openTestSession();
  const { finishUpload } = await startSlowUpload(session, server);
  await session.close();
  const nextSession = await openTestSession(session.adapters, "colleague");

  finishUpload();
  await enqueueComment(nextSession, "Done");

  await waitForEmptyOutbox(nextSession);
  expect(server.requestLog).toEqual(["upload", "task.comment"]);
});

test("a sent file is read without a download after a restart", async () => {
  mockServer();
  const session = await openTestSession();
  const { fileId } = await enqueueAttachment(session);
  await waitForEmptyOutbox(session);
  await session.close();

  const bytes = await loadFileBytes(await openTestSession(session.adapters), fileId, "original");

  expect(new TextDecoder().decode(bytes)).toBe("roster");
});

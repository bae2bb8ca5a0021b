import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";

import type { UserSession } from "@/offline/user-session";
import { useConnectionStore } from "@/stores/connection-store";

import { createHttpError, mockApi } from "../../support/fake-api";
import { enqueueAttachment } from "../../support/files";
import { buildResult, enqueueComment, parseItems } from "../../support/outbox";
import { buildTask } from "../../support/tasks";
import { openTestSession } from "../../support/user-session";

jest.mock("@/lib/backoff", () => ({ getRetryDelayMs: () => 0 }));

/**
 * Answers a whole request with `status` if it holds an item of the record "bad", and times out
 * every upload. Returns the texts of the applied comments.
 */
function mockServer(status = 422, code = "invalid_input") {
  const appliedTexts = new Set<string>();
  mockApi({
    "POST /files": () => Promise.reject(new AxiosError("timeout", AxiosError.ETIMEDOUT)),
    "POST /sync/outbox": (request) => {
      const items = parseItems(request);
      if (items.some(({ recordId }) => recordId === "bad")) {
        throw createHttpError(request, status, code);
      }
      for (const item of items) {
        if (item.kind === "task.comment") appliedTexts.add(item.payload.text);
      }
      const record = { recordType: "task" as const, task: buildTask(), events: [] };
      return { results: items.map((item) => buildResult(item, { record })) };
    },
  });
  return appliedTexts;
}

/** Queues the comments offline, so that they form one batch. */
async function enqueueBatch({ outbox }: UserSession, comments: [recordId: string, text: string][]) {
  useConnectionStore.setState({ isDeviceOnline: false });
  for (const [recordId, text] of comments) {
    await outbox.enqueueItem({ kind: "task.comment", recordId, payload: { text } });
  }
  useConnectionStore.setState({ isDeviceOnline: true });
}

test.each([
  [422, "invalid_input"],
  [500, "internal_error"],
])("an item that causes a %i does not block the rest of its batch", async (status, code) => {
  const appliedTexts = mockServer(status, code);

  await enqueueBatch(await openTestSession(), [
    ["task", "First"],
    ["bad", "Second"],
    ["task", "Third"],
  ]);

  await waitFor(() => expect([...appliedTexts]).toEqual(["First", "Third"]));
});

test("a read mark whose request is rejected is dropped", async () => {
  mockServer();
  const { outbox } = await openTestSession();

  await outbox.enqueueItem(
    { kind: "conversation.mark_read", recordId: "bad", payload: { sequenceNumber: 1 } },
    { isImplicit: true },
  );

  await waitFor(() => expect(outbox.entries).toEqual([]));
});

test("an upload that keeps timing out does not block other records", async () => {
  const appliedTexts = mockServer();
  const session = await openTestSession();
  await enqueueAttachment(session);

  await enqueueComment(session, "Done");

  await waitFor(() => expect([...appliedTexts]).toEqual(["Done"]));
});

test("a result that cannot be stored does not block the next batch", async () => {
  const appliedTexts = mockServer();
  const session = await openTestSession();
  jest.spyOn(session.adapters.fileStorage, "writeFile").mockRejectedValue(new Error("ENOSPC"));

  await enqueueBatch(
    session,
    Array.from({ length: 101 }, (_, index) => ["task", `Comment ${index}`]),
  );

  await waitFor(() => expect(appliedTexts.size).toBe(101));
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import type { OutboxItem, OutboxResult } from "@/api/generated/api.schemas";
import { useConnectionStore } from "@/stores/connection-store";

import { createFakeAdapters } from "../../support/fake-adapters";
import { mockApi } from "../../support/fake-api";
import { buildResult, enqueueComment, parseItems } from "../../support/outbox";
import { buildTask } from "../../support/tasks";
import { openTestSession } from "../../support/user-session";

const REJECTION: Partial<OutboxResult> = {
  status: 409,
  error: { code: "task_closed", message: "", params: {} },
};

/** Answers every item with `overrides` and returns the batches as they arrive. */
function mockOutboxRoute(overrides: Partial<OutboxResult> = {}) {
  const batches: OutboxItem[][] = [];
  mockApi({
    "POST /sync/outbox": (request) => {
      batches.push(parseItems(request));
      return { results: parseItems(request).map((item) => buildResult(item, overrides)) };
    },
  });
  return batches;
}

function setDeviceOnline(isDeviceOnline: boolean) {
  useConnectionStore.setState({ isDeviceOnline });
}

test("a long queue is sent in batches of at most 100", async () => {
  const batches = mockOutboxRoute();
  const session = await openTestSession();
  setDeviceOnline(false);
  await Promise.all(Array.from({ length: 150 }, () => enqueueComment(session, "Comment")));

  setDeviceOnline(true);

  await waitFor(() => expect(batches.map((batch) => batch.length)).toEqual([100, 50]));
});

test("a rejected edit keeps its text across a restart", async () => {
  mockOutboxRoute(REJECTION);
  const session = await openTestSession();
  await session.outbox.waitForRejection(await enqueueComment(session, "Keep me"), 10_000);
  await session.close();

  const { outbox } = await openTestSession(session.adapters);

  expect(outbox.entries).toMatchObject([
    { state: "rejected", item: { payload: { text: "Keep me" } } },
  ]);
});

test("a rejected edit is retried under a new id", async () => {
  const batches = mockOutboxRoute(REJECTION);
  const session = await openTestSession();
  const entry = await session.outbox.waitForRejection(await enqueueComment(session, "A"), 10_000);

  await session.outbox.retryEntry(entry!);

  await waitFor(() => expect(new Set(batches.flat().map(({ id }) => id)).size).toBe(2));
});

test("a superseded edit stays for the user to review", async () => {
  mockOutboxRoute({ supersededFields: ["title"] });
  const { outbox } = await openTestSession();

  await outbox.enqueueItem({ kind: "task.update", recordId: "task", payload: { title: "Mine" } });

  await waitFor(() => expect(outbox.entries).toMatchObject([{ state: "superseded" }]));
});

test("an edit on a phone with a slow clock is dated after the record that it changes", async () => {
  mockOutboxRoute();
  const { outbox } = await openTestSession();

  const { item } = await outbox.enqueueItem(
    { kind: "task.claim", recordId: "task" },
    { seenUpdatedAt: "2090-01-01T00:00:00Z" },
  );

  expect(item.updatedAt).toBe("2090-01-01T00:00:00.001Z");
});

test("an accepted edit leaves the outbox only once its record is on disk", async () => {
  const batches = mockOutboxRoute({
    record: { recordType: "task", task: buildTask(), events: [] },
  });
  const adapters = createFakeAdapters();
  const writeFile = jest
    .spyOn(adapters.fileStorage, "writeFile")
    .mockRejectedValue(new Error("ENOSPC"));
  const session = await openTestSession(adapters);
  await enqueueComment(session, "Comment");
  await waitFor(() => expect(batches.length).toBeGreaterThan(1));
  expect(session.outbox.entries).toHaveLength(1);

  writeFile.mockRestore();

  await waitFor(() => expect(session.outbox.entries).toEqual([]));
});

test("another user's session restores none of the first user's edits", async () => {
  setDeviceOnline(false);
  const session = await openTestSession();
  await enqueueComment(session, "Private");
  await session.close();

  const { outbox } = await openTestSession(session.adapters, "technician");

  expect(outbox.entries).toEqual([]);
});

test("an edit after a restart is dated after the edits that are still queued", async () => {
  setDeviceOnline(false);
  const session = await openTestSession();
  await session.outbox.enqueueItem(
    { kind: "task.claim", recordId: "task" },
    { seenUpdatedAt: "2090-01-01T00:00:00Z" },
  );
  await session.close();

  const { item } = await enqueueComment(await openTestSession(session.adapters), "Later");

  expect(item.updatedAt).toBe("2090-01-01T00:00:00.002Z");
});

/** Queues "First" and "Second" offline, damages the second one, and restarts. */
async function restartWithUnreadableEntry() {
  setDeviceOnline(false);
  const session = await openTestSession();
  await enqueueComment(session, "First");
  await enqueueComment(session, "Second");
  await session.close();
  await AsyncStorage.setItem("user-nurse/outbox/2", "unreadable");
  return openTestSession(session.adapters);
}

test("an unreadable entry spares the others", async () => {
  const { outbox } = await restartWithUnreadableEntry();

  expect(outbox.entries).toMatchObject([{ item: { payload: { text: "First" } } }]);
});

test("an unreadable entry is still reported after a new edit and a restart", async () => {
  const session = await restartWithUnreadableEntry();
  await enqueueComment(session, "Third");
  await session.close();

  const { outbox } = await openTestSession(session.adapters);

  expect(outbox.store.getState().unreadableKeys).toEqual(["outbox/2"]);
});

test("an acknowledged unreadable entry is not reported again", async () => {
  const session = await restartWithUnreadableEntry();
  await session.outbox.removeUnreadableEntries();
  await session.close();

  const { outbox } = await openTestSession(session.adapters);

  expect(outbox.store.getState().unreadableKeys).toEqual([]);
});

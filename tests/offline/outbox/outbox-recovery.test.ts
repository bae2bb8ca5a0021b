import { waitFor } from "@testing-library/react-native";

import type { OutboxItem, OutboxResult } from "@/api/generated/api.schemas";
import { i18n } from "@/locales/i18n";
import { enqueueMessage } from "@/offline/chat/chat-outbox";
import { describeEntry } from "@/offline/outbox/describe-entry";
import type { OutboxDraft } from "@/offline/outbox/outbox-entry";
import { taskQueries } from "@/offline/tasks/task-queries";
import type { UserSession } from "@/offline/user-session";

import { createHttpError, mockApi } from "../../support/fake-api";
import { buildResult, enqueueComment, parseItems } from "../../support/outbox";
import { buildTask } from "../../support/tasks";
import { openTestSession, waitForEmptyOutbox } from "../../support/user-session";

const FORBIDDEN = { status: 403, error: { code: "forbidden" as const, message: "", params: {} } };

function mockResults(getResult: (item: OutboxItem) => Partial<OutboxResult>) {
  mockApi({
    "POST /sync/outbox": (request) => ({
      results: parseItems(request).map((item) => buildResult(item, getResult(item))),
    }),
  });
}

function buildTaskCreate(title: string): OutboxDraft {
  const assignment = { departmentId: "department", teamId: null, assigneeId: null };
  const payload = { ...assignment, title, description: "", priority: "low" as const, dueAt: null };
  return { kind: "task.create", recordId: "task", payload };
}

async function waitForUnsavedEntry({ outbox }: UserSession) {
  await waitFor(() => expect(outbox.entries.map(({ state }) => state)).not.toContain("pending"));
  return outbox.entries[0]!;
}

afterEach(() => jest.useRealTimers());

test("a corrected entry is sent before the edits that depended on it", async () => {
  mockResults(() => FORBIDDEN);
  const session = await openTestSession();
  await session.outbox.enqueueItem(buildTaskCreate("Rejected"));
  await enqueueComment(session, "Bring the key");
  const entry = await waitForUnsavedEntry(session);
  const sentItems: OutboxItem[] = [];
  mockResults((item) => ({ status: sentItems.push(item) && 200 }));

  await session.outbox.replaceEntry(entry, buildTaskCreate("Corrected"));

  await waitForEmptyOutbox(session);
  expect(sentItems).toMatchObject([
    { payload: { title: "Corrected" } },
    { payload: { text: "Bring the key" } },
  ]);
});

test("a partly superseded update shows only the replaced field", async () => {
  mockResults(() => ({ supersededFields: ["priority"] }));
  const session = await openTestSession();
  const payload = { title: "Saved title", priority: "urgent" as const };

  await session.outbox.enqueueItem({ kind: "task.update", recordId: "task", payload });

  const { text, reason } = describeEntry(session, await waitForUnsavedEntry(session));
  expect([text, reason]).toEqual([
    expect.not.stringContaining("Saved title"),
    expect.stringMatching(/: priority\.$/),
  ]);
});

test("a rejected edit names its record after the record has left the phone", async () => {
  mockResults(() => FORBIDDEN);
  const session = await openTestSession();
  const { queryKey } = taskQueries.offlineSet;
  session.queryClient.setQueryData(queryKey, [buildTask({ title: "Count the drugs" })]);
  await enqueueComment(session, "Half done");

  session.queryClient.setQueryData(queryKey, []);

  expect(describeEntry(session, await waitForUnsavedEntry(session)).subject).toBe(
    "Count the drugs",
  );
});

test("a forbidden create is not explained as a reassignment", async () => {
  mockResults(() => FORBIDDEN);
  const session = await openTestSession();

  await session.outbox.enqueueItem(buildTaskCreate("Count the drugs"));

  const { reason } = describeEntry(session, await waitForUnsavedEntry(session));
  expect(reason).toBe(i18n.t("errors.forbidden"));
});

describe("after a 429 that asks for 30 seconds", () => {
  async function sendRateLimitedMessage() {
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
    const replayOutbox = jest.fn((request) =>
      Promise.reject(createHttpError(request, 429, "rate_limited", { retryAfterSeconds: 30 })),
    );
    mockApi({ "POST /sync/outbox": replayOutbox });
    const session = await openTestSession();
    await enqueueMessage(session, "conversation", { body: "First" });
    await jest.advanceTimersByTimeAsync(0);
    return { session, replayOutbox };
  }

  test("a new edit does not shorten the wait", async () => {
    const { session, replayOutbox } = await sendRateLimitedMessage();

    await enqueueComment(session, "Second");
    await jest.advanceTimersByTimeAsync(29_000);

    expect(replayOutbox).toHaveBeenCalledTimes(1);
  });

  test("the user is told that sending has stalled", async () => {
    const { session } = await sendRateLimitedMessage();

    expect(session.sender.store.getState().isStalled).toBe(true);
  });

  test("a message is repeated without using an attempt", async () => {
    const { session, replayOutbox } = await sendRateLimitedMessage();

    await jest.advanceTimersByTimeAsync(300_000);

    expect(replayOutbox.mock.calls.length).toBeGreaterThan(5);
    expect(session.outbox.entries).toMatchObject([{ state: "pending", attempts: 0 }]);
  });
});

import { saveDraft } from "@/offline/chat/chat-drafts";
import { taskQueries } from "@/offline/tasks/task-queries";

import { createFakeAdapters } from "../support/fake-adapters";
import { buildTask } from "../support/tasks";
import { openTestSession } from "../support/user-session";

const EVENTS_KEY = taskQueries.getHistory("task").queryKey;
const DETAIL_KEY = taskQueries.getDetail("task").queryKey;

async function storeQueries() {
  const adapters = createFakeAdapters();
  const session = await openTestSession(adapters);
  session.queryClient.setQueryData(taskQueries.offlineSet.queryKey, [buildTask()]);
  session.queryClient.setQueryData(EVENTS_KEY, []);
  session.queryClient.setQueryData(DETAIL_KEY, buildTask());
  await session.close();
  return adapters;
}

test("the offline set is restored after a restart", async () => {
  const { queryClient } = await openTestSession(await storeQueries());

  expect(queryClient.getQueryData(taskQueries.offlineSet.queryKey)).toEqual([buildTask()]);
});

test("a query outside the offline set is not stored", async () => {
  const { queryClient } = await openTestSession(await storeQueries());

  expect(queryClient.getQueryData(DETAIL_KEY)).toBeUndefined();
});

test("a damaged file loses only its own query", async () => {
  const adapters = await storeQueries();
  const [offlineSetFile] = adapters.files.values();
  offlineSetFile!.fill(0, 20, 40);

  const { queryClient } = await openTestSession(adapters);

  expect(
    [taskQueries.offlineSet.queryKey, EVENTS_KEY].map((key) => queryClient.getQueryData(key)),
  ).toEqual([undefined, []]);
});

test("an unreadable file does not prevent the start", async () => {
  const adapters = await storeQueries();
  jest.spyOn(adapters.fileStorage, "readFile").mockRejectedValueOnce(new Error("EIO"));

  const { queryClient } = await openTestSession(adapters);

  expect(queryClient.getQueryData(EVENTS_KEY)).toEqual([]);
});

test("a draft is written before the cached queries that changed earlier", async () => {
  const session = await openTestSession();
  const writeFile = jest.spyOn(session.storage, "writeFile");
  session.queryClient.setQueryData(taskQueries.offlineSet.queryKey, [buildTask()]);

  saveDraft(session, "conversation", "Half a sentence");
  await session.persister.flushChanges();

  expect(Buffer.from(writeFile.mock.calls[0]![1]).toString()).toContain("Half a sentence");
});

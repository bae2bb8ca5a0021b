import type { TaskRead } from "@/api/generated/api.schemas";
import { taskQueries } from "@/offline/tasks/task-queries";

import { mockApi } from "../../support/fake-api";
import { buildTask } from "../../support/tasks";
import { openTestSession } from "../../support/user-session";

/** Refetches the offline set, with `liveTasks` arriving while the request is in flight. */
async function refetchTasks(options: {
  cachedTasks: TaskRead[];
  liveTasks: TaskRead[];
  fetchedTasks: TaskRead[];
}) {
  const { queryClient, socket } = await openTestSession();
  queryClient.setQueryData(taskQueries.offlineSet.queryKey, options.cachedTasks);
  mockApi({
    "GET /tasks/offline-set": () => {
      options.liveTasks.forEach((task) => socket.receiveEvent("task:update", { task, events: [] }));
      return { items: options.fetchedTasks, nextCursor: null };
    },
  });
  await queryClient.fetchQuery({ ...taskQueries.offlineSet, staleTime: 0 });
  return queryClient.getQueryData(taskQueries.offlineSet.queryKey);
}

test("a slow refetch does not undo a newer live update", async () => {
  const tasks = await refetchTasks({
    cachedTasks: [buildTask()],
    liveTasks: [buildTask({ version: 2, progress: 60 })],
    fetchedTasks: [buildTask()],
  });

  expect(tasks).toMatchObject([{ version: 2, progress: 60 }]);
});

test("a slow refetch keeps a task that was created meanwhile", async () => {
  const tasks = await refetchTasks({
    cachedTasks: [],
    liveTasks: [buildTask({ id: "new" })],
    fetchedTasks: [],
  });

  expect(tasks).toMatchObject([{ id: "new" }]);
});

test("a refetch drops a task that the user may no longer see", async () => {
  const tasks = await refetchTasks({ cachedTasks: [buildTask()], liveTasks: [], fetchedTasks: [] });

  expect(tasks).toEqual([]);
});

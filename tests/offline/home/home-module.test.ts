import { homeSummaryQuery } from "@/offline/home/home-query";

import { createFakeAdapters } from "../../support/fake-adapters";
import { mockApi } from "../../support/fake-api";
import { buildTask } from "../../support/tasks";
import { openTestSession } from "../../support/user-session";

afterEach(() => jest.useRealTimers());

/** Returns how many times the socket events make a loaded Home summary refetch. */
async function countRefetches(events: [name: string, payload: unknown][]) {
  const { queryClient, socket } = await openTestSession();
  const handleRequest = jest.fn(() => ({ openTicketCount: 0 }));
  mockApi({ "GET /home": handleRequest });
  jest.useFakeTimers();
  await queryClient.fetchQuery(homeSummaryQuery);
  handleRequest.mockClear();

  events.forEach(([name, payload]) => socket.receiveEvent(name, payload));
  await jest.advanceTimersByTimeAsync(60_000);
  return handleRequest.mock.calls.length;
}

test("a burst of 50 task updates refetches once", async () => {
  const events = Array(50).fill([
    "task:update",
    { task: buildTask({ assigneeId: null }), events: [] },
  ]);

  expect(await countRefetches(events)).toBe(1);
});

test.each([
  [["directory", "shifts", "tickets"], 1],
  [["chat", "leave"], 0],
])("invalidating %j refetches %i times", async (topics, expectedCount) => {
  expect(await countRefetches([["query:invalidate", { topics }]])).toBe(expectedCount);
});

test("the last summary survives a restart", async () => {
  const adapters = createFakeAdapters();
  const session = await openTestSession(adapters);
  mockApi({ "GET /home": () => ({ openTicketCount: 5 }) });
  await session.queryClient.fetchQuery(homeSummaryQuery);
  await session.close();

  const { queryClient } = await openTestSession(adapters);

  expect(queryClient.getQueryData(homeSummaryQuery.queryKey)).toEqual({ openTicketCount: 5 });
});

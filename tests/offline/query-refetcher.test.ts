import { QueryObserver } from "@tanstack/react-query";

import { directoryQuery } from "@/offline/directory/directory-query";
import { homeSummaryQuery } from "@/offline/home/home-query";
import type { QueryDefinition } from "@/offline/queries";
import { ownShiftsQuery } from "@/offline/shifts/shift-queries";
import { taskQueries } from "@/offline/tasks/task-queries";
import type { UserSession } from "@/offline/user-session";

import { DIRECTORY_ROUTES } from "../support/directory";
import { createHttpError, mockApi } from "../support/fake-api";
import { buildResult, enqueueComment, parseItems } from "../support/outbox";
import { buildTask } from "../support/tasks";
import { openTestSession } from "../support/user-session";

const EMPTY_PAGE = { items: [], nextCursor: null };
const RESPONSES = {
  "GET /organization": DIRECTORY_ROUTES["GET /organization"](),
  "GET /organization/changes": DIRECTORY_ROUTES["GET /organization/changes"](),
  "GET /staff": DIRECTORY_ROUTES["GET /staff"](),
  "GET /conversations": EMPTY_PAGE,
  "GET /cover-requests": EMPTY_PAGE,
  "GET /home": { openTicketCount: 0 },
  "GET /leave/offline-set": { requests: [], balances: [], calendar: {} },
  "GET /maintenance-plans/occurrences": [],
  "GET /notifications": EMPTY_PAGE,
  "GET /notifications/preferences": { language: "en", disabledCategories: [] },
  "GET /notifications/unread-count": { unreadCount: 0 },
  "GET /rosters/mine": { shifts: [] },
  "GET /shifts/mine": EMPTY_PAGE,
  "GET /tasks/events": EMPTY_PAGE,
  "GET /tasks/offline-set": { items: [buildTask()], nextCursor: null },
  "GET /tickets/offline-set": EMPTY_PAGE,
};
const FIRST_DOWNLOAD_ROUTES = ["GET /organization", "GET /staff"];
// One for this month and one for the next.
const OWN_MONTH_REQUESTS = ["GET /rosters/mine", "GET /rosters/mine"];
const REFETCHED_ROUTES = Object.keys(RESPONSES)
  .filter((route) => !FIRST_DOWNLOAD_ROUTES.includes(route))
  .flatMap((route) => (route === "GET /rosters/mine" ? OWN_MONTH_REQUESTS : route));

let routes: Record<keyof typeof RESPONSES, jest.Mock>;
let getRandom: jest.SpyInstance;

/** Runs the timers for `durationMs`, and returns the requests sent since the previous call. */
async function collectRequests(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return Object.entries(routes).flatMap(([route, handleRequest]) => {
    const requests = handleRequest.mock.calls.map(() => route);
    handleRequest.mockClear();
    return requests;
  });
}

/** Subscribes to `query` as a mounted screen does. */
function observeQuery<Data>({ queryClient }: UserSession, query: QueryDefinition<Data>) {
  new QueryObserver(queryClient, query).subscribe(() => undefined);
}

async function connectSession(staffId = "nurse") {
  const session = await openTestSession(undefined, staffId);
  session.socket.acceptConnection();
  await collectRequests();
  return session;
}

function mockLargeHospital() {
  const { items } = RESPONSES["GET /staff"];
  const others = Array.from({ length: 1995 }, (_, index) => ({ ...items[3], id: `${index}` }));
  routes["GET /staff"].mockReturnValue({ items: [...items, ...others], nextCursor: null });
}

beforeEach(() => {
  jest.useFakeTimers();
  getRandom = jest.spyOn(Math, "random").mockReturnValue(0.5);
  routes = Object.fromEntries(
    Object.entries(RESPONSES).map(([route, response]) => [route, jest.fn(() => response)]),
  ) as unknown as typeof routes;
  mockApi(routes);
});

afterEach(() => {
  getRandom.mockRestore();
  jest.useRealTimers();
});

test("a reconnect with open screens requests each part of the offline set once", async () => {
  const session = await connectSession();
  observeQuery(session, directoryQuery);
  observeQuery(session, taskQueries.offlineSet);
  routes["GET /organization/changes"].mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 500, RESPONSES["GET /organization/changes"])),
  );

  session.socket.acceptConnection();

  expect(await collectRequests(1000)).toEqual(REFETCHED_ROUTES);
});

test("a start with open screens requests each part of the offline set once", async () => {
  const previousSession = await connectSession();
  await previousSession.close();
  await collectRequests(3_600_000);
  const session = await openTestSession(previousSession.adapters);
  observeQuery(session, directoryQuery);
  observeQuery(session, taskQueries.offlineSet);

  session.socket.acceptConnection();

  expect(await collectRequests()).toEqual(REFETCHED_ROUTES);
});

test.each(["GET /shifts/mine", "GET /tasks/events", "GET /cover-requests"] as const)(
  "a failed %s is repeated by itself",
  async (route) => {
    routes[route].mockRejectedValueOnce(new Error("request timed out"));

    await connectSession();

    expect(await collectRequests(120_000)).toEqual([route]);
  },
);

test("a rejected prefetch is not repeated", async () => {
  routes["GET /shifts/mine"].mockImplementation((request) =>
    Promise.reject(createHttpError(request, 403, "forbidden")),
  );

  await connectSession();

  expect(await collectRequests(120_000)).toEqual([]);
});

test("a live update does not replace the retry of a failed list", async () => {
  routes["GET /tasks/offline-set"].mockRejectedValueOnce(new Error("request timed out"));
  const { socket } = await connectSession();

  socket.receiveEvent("task:progress", { task: buildTask({ id: "live" }), events: [] });

  expect(await collectRequests(30_000)).toContain("GET /tasks/offline-set");
});

test("a failed refetch after an invalidation is repeated", async () => {
  const { socket, queryClient } = await connectSession();
  routes["GET /shifts/mine"].mockRejectedValueOnce(new Error("request timed out"));

  socket.receiveEvent("query:invalidate", { topics: ["shifts"] });
  await collectRequests(30_000);

  expect(queryClient.getQueryState(ownShiftsQuery.queryKey)?.status).toBe("success");
});

test("a large hospital spreads the refetch after a bulk change over four minutes", async () => {
  mockLargeHospital();
  const { socket } = await connectSession();

  socket.receiveEvent("query:invalidate", { topics: ["directory", "staff"] });

  expect(await collectRequests(119_000)).toEqual([]);
  expect(await collectRequests(2000)).toEqual(["GET /organization/changes"]);
});

test("a delayed refetch does not postpone an urgent one of the same key", async () => {
  const session = await connectSession();
  session.scheduleInvalidation(["shifts"], 60_000);

  session.scheduleInvalidation(["shifts"]);

  expect(await collectRequests(1000)).toEqual([...OWN_MONTH_REQUESTS, "GET /shifts/mine"]);
});

test("after an outage a large hospital refetches only the open screens at once", async () => {
  mockLargeHospital();
  const session = await connectSession();
  observeQuery(session, directoryQuery);
  observeQuery(session, taskQueries.offlineSet);
  session.socket.receiveEvent("connect_error", new Error("websocket error"));

  session.socket.acceptConnection();

  expect(await collectRequests(119_000)).toEqual(["GET /tasks/offline-set"]);
  expect(await collectRequests(2000)).toHaveLength(14);
});

test("a colleague's task does not refetch a nurse's Home", async () => {
  const session = await connectSession();
  observeQuery(session, homeSummaryQuery);

  const task = buildTask({ id: "other", assigneeId: "colleague" });
  session.socket.receiveEvent("task:update", { task, events: [] });

  expect(await collectRequests(120_000)).toEqual([]);
});

test.each([
  ["open", 10],
  ["closed", 1],
])(
  "a task update each second refetches a manager's %s Home %i times a minute",
  async (state, expectedCount) => {
    mockLargeHospital();
    const session = await connectSession("manager");
    if (state === "open") observeQuery(session, homeSummaryQuery);

    const sendUpdate = () =>
      session.socket.receiveEvent("task:update", { task: buildTask(), events: [] });
    sendUpdate();
    setInterval(sendUpdate, 1000);

    expect(await collectRequests(60_000)).toHaveLength(expectedCount);
  },
);

test("three rejected edits refetch the offline set once", async () => {
  const session = await connectSession();
  const error = { code: "forbidden" as const, message: "", params: {} };
  mockApi({
    ...routes,
    "POST /sync/outbox": (request) => ({
      results: parseItems(request).map((item) => buildResult(item, { status: 403, error })),
    }),
  });

  for (const text of ["First", "Second", "Third"]) {
    await session.outbox.waitForRejection(await enqueueComment(session, text), 1000);
  }

  expect(await collectRequests(5000)).toEqual(REFETCHED_ROUTES);
});

import { fireEventAsync, screen } from "@testing-library/react-native";
import type { InternalAxiosRequestConfig } from "axios";

import type { OutboxDraft } from "@/offline/outbox/outbox-entry";
import { taskQueries } from "@/offline/tasks/task-queries";
import { useConnectionStore } from "@/stores/connection-store";

import { DIRECTORY_ROUTES } from "../support/directory";
import { createHttpError, mockApi } from "../support/fake-api";
import { buildResult, parseItems } from "../support/outbox";
import { renderApp } from "../support/render-app";
import { buildTask } from "../support/tasks";
import { openTestSession } from "../support/user-session";

// The third failure is followed by a delay that no test waits for.
jest.mock("@/lib/backoff", () => ({
  getRetryDelayMs: (failureCount: number) => (failureCount < 2 ? 0 : 600_000),
}));

const START: OutboxDraft = {
  kind: "task.set_status",
  recordId: "drugs",
  payload: { status: "in_progress" },
};
const FINISH: OutboxDraft = { ...START, payload: { status: "done" } };
const replayOutbox = jest.fn();

function failRequest(request: InternalAxiosRequestConfig) {
  return Promise.reject(createHttpError(request, 500, "internal_error"));
}

/** Opens Unsent changes with `drafts` queued, while the server answers every request with 500. */
async function openStalledOutbox(drafts: OutboxDraft[]) {
  replayOutbox.mockImplementation(failRequest);
  const routes = { ...DIRECTORY_ROUTES, "POST /sync/outbox": replayOutbox };
  mockApi(new Proxy(routes, { get: (_, route) => Reflect.get(routes, route) ?? failRequest }));
  useConnectionStore.setState({ isDeviceOnline: false });
  const session = await openTestSession();
  session.queryClient.setQueryData(taskQueries.offlineSet.queryKey, [
    buildTask({ id: "drugs", title: "Count the drugs" }),
    buildTask({ id: "linen", title: "Order linen" }),
  ]);
  for (const draft of drafts) await session.outbox.enqueueItem(draft);
  await session.close();
  useConnectionStore.setState({ isDeviceOnline: true });
  await renderApp("outbox", { adapters: session.adapters });
  await screen.findByText(/not reached the server$/);
}

async function retryWithResult(result = {}) {
  replayOutbox.mockImplementation((request) => ({
    results: parseItems(request).map((item) => buildResult(item, result)),
  }));
  await fireEventAsync.press(screen.getByRole("button", { name: "Try again" }));
}

test("repeated server errors show a banner whose retry sends at once", async () => {
  await openStalledOutbox([START]);

  await retryWithResult();

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

test("a start without a directory or a connection counts the kept changes", async () => {
  mockApi({});
  useConnectionStore.setState({ isDeviceOnline: false });
  const session = await openTestSession();
  await session.outbox.enqueueItem(START);
  await session.close();

  await renderApp("", { adapters: session.adapters });

  expect(await screen.findByText(/^1 unsent change is kept on this phone/)).toBeOnTheScreen();
});

test("rejected edits give one notice per record", async () => {
  await openStalledOutbox([START, FINISH, { ...START, recordId: "linen" }]);

  await retryWithResult({ status: 403, error: { code: "forbidden", message: "", params: {} } });

  await screen.findByText("Order linen");
  expect(screen.getAllByText("Count the drugs")).toHaveLength(1);
});

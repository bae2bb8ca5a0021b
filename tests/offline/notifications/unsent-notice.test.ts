import { waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import type { UserSession } from "@/offline/user-session";
import { useConnectionStore } from "@/stores/connection-store";

import { mockApi } from "../../support/fake-api";
import { buildResult, enqueueComment, parseItems } from "../../support/outbox";
import { openTestSession } from "../../support/user-session";

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

function listNoticeTitles({ adapters }: UserSession) {
  const { calls } = jest.mocked(adapters.pushGateway.replaceUnsentNotice).mock;
  return calls.map(([, notice]) => notice?.title ?? null);
}

async function leaveAppWithUnsentFault() {
  const session = await openTestSession();
  await session.outbox.enqueueItem({
    kind: "ticket.create",
    recordId: "ticket",
    payload: {
      departmentId: "ward",
      asset: "Ventilator",
      description: "Alarm",
      urgency: "critical",
      category: "other",
      photoFileIds: [],
    },
  });
  setAppState("background");
  await waitFor(() => expect(listNoticeTitles(session)).toContain(TITLE));
  return session;
}

const TITLE = "Your fault report is not sent yet";

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = "active";
  useConnectionStore.setState({ isDeviceOnline: false });
  mockApi({
    "POST /sync/outbox": (request) => ({
      results: parseItems(request).map((item) => buildResult(item)),
    }),
  });
});

test("leaving the app with an unsent fault report schedules a notice", async () => {
  const session = await leaveAppWithUnsentFault();

  expect(listNoticeTitles(session).at(-1)).toBe(TITLE);
});

test("sending the report cancels the notice", async () => {
  const session = await leaveAppWithUnsentFault();

  useConnectionStore.setState({ isDeviceOnline: true });

  await waitFor(() => expect(listNoticeTitles(session).at(-1)).toBeNull());
});

test("returning to the app cancels the notice", async () => {
  const session = await leaveAppWithUnsentFault();

  setAppState("active");

  await waitFor(() => expect(listNoticeTitles(session).at(-1)).toBeNull());
});

test("another unsent edit schedules no notice", async () => {
  const session = await openTestSession();
  await enqueueComment(session, "Done");

  setAppState("background");
  await session.persister.flushChanges();

  expect(listNoticeTitles(session)).toEqual([]);
});

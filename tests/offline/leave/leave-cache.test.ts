import { offlineLeaveQuery } from "@/offline/leave/leave-queries";

import { createFakeAdapters } from "../../support/fake-adapters";
import { mockApi } from "../../support/fake-api";
import { buildLeaveRequest, buildLeaveSet } from "../../support/leave";
import { openTestSession } from "../../support/user-session";

const { queryKey } = offlineLeaveQuery;

test("a slow refetch does not undo a live approval", async () => {
  const { queryClient, socket } = await openTestSession();
  queryClient.setQueryData(queryKey, buildLeaveSet([buildLeaveRequest()]));
  mockApi({
    "GET /leave/offline-set": () => {
      const request = buildLeaveRequest({ version: 2, status: "approved" });
      socket.receiveEvent("leave:update", { request });
      return buildLeaveSet([buildLeaveRequest()]);
    },
  });

  const { requests } = await queryClient.fetchQuery({ ...offlineLeaveQuery, staleTime: 0 });

  expect(requests).toMatchObject([{ status: "approved" }]);
});

test("another person's request does not join one's own leave", async () => {
  const { queryClient, socket } = await openTestSession();
  queryClient.setQueryData(queryKey, buildLeaveSet());

  socket.receiveEvent("leave:update", { request: buildLeaveRequest({ staffId: "colleague" }) });

  expect(queryClient.getQueryData(queryKey)?.requests).toEqual([]);
});

test("own leave survives a restart", async () => {
  const adapters = createFakeAdapters();
  const session = await openTestSession(adapters);
  session.queryClient.setQueryData(queryKey, buildLeaveSet([buildLeaveRequest()]));
  await session.close();

  const { queryClient } = await openTestSession(adapters);

  expect(queryClient.getQueryData(queryKey)?.requests).toMatchObject([{ id: "request" }]);
});

import { ticketQueries } from "@/offline/maintenance/ticket-queries";

import { DIRECTORY_ROUTES } from "../../support/directory";
import { createFakeAdapters } from "../../support/fake-adapters";
import { mockApi } from "../../support/fake-api";
import { buildTicket } from "../../support/tickets";
import { openTestSession } from "../../support/user-session";

const CREATE_EVENT = {
  id: "event",
  ticketId: "ticket",
  kind: "create",
  at: "2027-01-04T08:00:00Z",
};

async function openSynchronizedSession(staffId: string) {
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /tickets/offline-set": () => ({ items: [buildTicket({ version: 3 })], nextCursor: null }),
    "GET /tickets/events": () => ({ items: [CREATE_EVENT], nextCursor: null }),
    "GET /maintenance-plans/occurrences": () => [],
  });
  const session = await openTestSession(createFakeAdapters(), staffId);
  await session.refetchOfflineSet();
  return session;
}

test("the history of a ticket that a technician may claim survives a restart", async () => {
  const session = await openSynchronizedSession("technician");
  await session.close();

  const { queryClient } = await openTestSession(session.adapters, "technician");

  expect(queryClient.getQueryData(ticketQueries.getHistory("ticket").queryKey)).toEqual([
    CREATE_EVENT,
  ]);
});

test("a late live update does not replace a newer version", async () => {
  const { socket, queryClient } = await openSynchronizedSession("nurse");

  socket.receiveEvent("ticket:update", { ticket: buildTicket({ version: 2 }), events: [] });

  expect(queryClient.getQueryData(ticketQueries.offlineSet.queryKey)).toMatchObject([
    { version: 3 },
  ]);
});

test.each([
  ["technician", ["ticket", "other-ticket"]],
  ["admin", ["ticket"]],
])("after a report in another department the %s's phone keeps %p", async (staffId, expectedIds) => {
  const { socket, queryClient } = await openSynchronizedSession(staffId);
  const ticket = buildTicket({ id: "other-ticket", departmentId: "other-department" });

  socket.receiveEvent("ticket:update", { ticket, events: [] });

  expect(queryClient.getQueryData(ticketQueries.offlineSet.queryKey)?.map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

import type { ShiftWeekRead } from "@/api/generated/api.schemas";
import { listCachedWeeks, storeShiftWeek } from "@/offline/shifts/shift-queries";

import { DIRECTORY_ROUTES } from "../../support/directory";
import { createFakeAdapters } from "../../support/fake-adapters";
import { mockApi } from "../../support/fake-api";
import { buildWeek } from "../../support/shifts";
import { openTestSession } from "../../support/user-session";

const WEEK = { ...buildWeek([]), version: 2 };

afterEach(() => jest.restoreAllMocks());

async function receiveWeek(cachedWeeks: ShiftWeekRead[], liveWeek: ShiftWeekRead) {
  const { queryClient, socket } = await openTestSession();
  cachedWeeks.forEach((week) => storeShiftWeek(queryClient, week));
  socket.receiveEvent("shift-week:update", liveWeek);
  return listCachedWeeks(queryClient);
}

test("a live update with a lower version is ignored", async () => {
  expect(await receiveWeek([WEEK], { ...WEEK, version: 1 })).toMatchObject([{ version: 2 }]);
});

test("a live update with an equal version replaces the availability", async () => {
  const weeks = await receiveWeek([WEEK], { ...WEEK, availability: [] });

  expect(weeks).toMatchObject([{ availability: [] }]);
});

test("a live update of a week that was never opened is not stored", async () => {
  expect(await receiveWeek([], WEEK)).toEqual([]);
});

test("a manager's phone keeps only the weeks of this month and the next across a restart", async () => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-02-03T09:00:00Z"));
  mockApi({ ...DIRECTORY_ROUTES, "GET /shift-weeks": ({ params }) => ({ ...WEEK, ...params }) });
  const adapters = createFakeAdapters();
  const session = await openTestSession(adapters, "manager");
  storeShiftWeek(session.queryClient, WEEK);
  await session.refetchOfflineSet();
  await session.close();

  const { queryClient } = await openTestSession(adapters, "manager");

  const weekStarts = listCachedWeeks(queryClient).map(({ weekStart }) => weekStart);
  expect([weekStarts.sort()[0], weekStarts.at(-1), weekStarts.length]).toEqual([
    "2027-02-01",
    "2027-03-29",
    9,
  ]);
});

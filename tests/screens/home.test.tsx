import { screen } from "@testing-library/react-native";

import type { TaskRead } from "@/api/generated/api.schemas";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";
import { buildTask } from "../support/tasks";
import { buildTicket } from "../support/tickets";

const TEAM_TASK = buildTask({ id: "team-task", title: "Count linen", teamId: "team" });

async function renderHome(staffId: string, tasks: TaskRead[] = []) {
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /tasks/offline-set": () => ({ items: tasks, nextCursor: null }),
    "GET /tickets/offline-set": () => ({ items: [buildTicket()], nextCursor: null }),
  });
  await renderApp("", { tokens: { staffId, accessToken: "access", refreshToken: "refresh" } });
}

test("a team member sees the team's unclaimed task", async () => {
  await renderHome("nurse", [{ ...TEAM_TASK, assigneeId: null }]);

  expect(await screen.findByText("Count linen")).toBeOnTheScreen();
});

test("a team task that a colleague claimed is not shown", async () => {
  await renderHome("nurse", [buildTask(), { ...TEAM_TASK, assigneeId: "colleague" }]);
  await screen.findByText("Restock the crash cart");

  expect(screen.queryByText("Count linen")).toBeNull();
});

test("a technician sees an unclaimed ticket", async () => {
  await renderHome("technician");

  expect(await screen.findByText("Infusion pump 12")).toBeOnTheScreen();
});

test("the overdue count includes a task that became overdue after the summary", async () => {
  const tasks = { assigneeId: "nurse", activeCount: 1, overdueCount: 0, doneCount: 0 };
  const summary = {
    generatedAt: "2019-12-31T00:00:00Z",
    tasks,
    month: {},
    openTicketCount: 0,
    departments: [],
    setup: null,
  };
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /home": () => summary,
    "GET /tasks/offline-set": () => ({
      items: [buildTask({ dueAt: "2020-01-01T00:00:00Z" })],
      nextCursor: null,
    }),
  });

  await renderApp("");

  expect(await screen.findByRole("button", { name: "Overdue tasks: 1" })).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import type { HomeSummary, TaskRead } from "@/api/generated/api.schemas";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";
import { buildTask } from "../support/tasks";
import { buildTicket } from "../support/tickets";

const TEAM_TASK = buildTask({ id: "team-task", title: "Count linen", teamId: "team" });

const SUMMARY: HomeSummary = {
  generatedAt: "2019-12-31T00:00:00Z",
  tasks: { assigneeId: "nurse", activeCount: 1, overdueCount: 0, doneCount: 0 },
  month: { startAt: "2019-12-01T00:00:00+03:00", startDate: "2019-12-01", endDate: "2019-12-31" },
  openTicketCount: 0,
  departments: [],
  setup: null,
};

async function renderHome(staffId: string, tasks: TaskRead[] = [], summary = SUMMARY) {
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /home": () => summary,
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
  await renderHome("nurse", [buildTask({ dueAt: "2020-01-01T00:00:00Z" })]);

  expect(await screen.findByRole("button", { name: "Overdue tasks: 1" })).toBeOnTheScreen();
});

test.each([{ dueAt: "2020-01-01T00:00:00Z" }, { priority: "urgent" as const }])(
  "a task with %j precedes the shortcuts, and an ordinary one follows them",
  async (overrides) => {
    const urgentTask = buildTask({ id: "urgent", title: "Check oxygen", ...overrides });
    await renderHome("nurse", [buildTask({ title: "Count linen" }), urgentTask]);
    await screen.findByText("Count linen");

    const texts = screen.getAllByText(/^(Check oxygen|Report fault|Count linen)$/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      "Check oxygen",
      "Report fault",
      "Count linen",
    ]);
  },
);

test("only a department with due tasks or a cost has a tile", async () => {
  const completion = { count: 0, total: 0 };
  const departments = [
    { departmentId: "department", completion, maintenanceCost: "0.00" },
    { departmentId: "other-department", completion, maintenanceCost: "120.00" },
  ];

  await renderHome("admin", [], { ...SUMMARY, departments });

  expect(await screen.findByLabelText(/task completion this month/)).toHaveAccessibleName(
    "Radiology, task completion this month: No tasks due",
  );
});

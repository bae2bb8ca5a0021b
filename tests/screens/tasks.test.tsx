import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";

import type { TaskTemplateRead } from "@/api/generated/api.schemas";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { layOutLists, renderApp } from "../support/render-app";
import { buildChecklistItem, buildOccurrence, buildTask } from "../support/tasks";

const MANAGER = { tokens: { staffId: "manager", accessToken: "access", refreshToken: "refresh" } };
const TEMPLATE: TaskTemplateRead = {
  id: "template",
  departmentId: "department",
  teamId: null,
  assigneeId: null,
  title: "Blood fridge",
  description: "",
  priority: "normal",
  checklist: [],
  schedule: { kind: "monthly", day: 1, startTime: "08:00:00" },
  isPaused: false,
  version: 1,
};

const listTemplates = jest.fn();
const listOfflineTasks = jest.fn();
const getUsage = jest.fn();

beforeEach(() => {
  listOfflineTasks.mockResolvedValue({ items: [buildTask()], nextCursor: null });
  getUsage.mockResolvedValue({ hasTemplates: false });
  listTemplates.mockResolvedValue([]);
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /tasks/offline-set": listOfflineTasks,
    "GET /task-templates/usage": getUsage,
    "GET /task-templates": listTemplates,
    "GET /task-templates/template": () => TEMPLATE,
  });
});

test("the list shows the user's tasks", async () => {
  await renderApp("tasks");
  await screen.findByText("1 open · 0 overdue");

  layOutLists();

  expect(await screen.findByText("Restock the crash cart")).toBeOnTheScreen();
});

test("a request that times out offers a retry", async () => {
  listOfflineTasks.mockRejectedValue(new AxiosError("timeout", AxiosError.ETIMEDOUT));
  await renderApp("tasks");
  await screen.findByText("The server took too long to respond.");
  listOfflineTasks.mockResolvedValue({ items: [], nextCursor: null });

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("No tasks yet")).toBeOnTheScreen();
});

test("an edit shows as pending without a response from the server", async () => {
  await renderApp("tasks/task");

  fireEvent.press(await screen.findByRole("button", { name: "Start" }));

  expect(await screen.findByText("Waiting to send")).toBeOnTheScreen();
});

test("a double tap queues one edit", async () => {
  await renderApp("tasks/task");
  const button = await screen.findByRole("button", { name: "Start" });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByRole("button", { name: "Mark done", disabled: false });
  expect(screen.getAllByText("Zeynep Aydın started work")).toHaveLength(1);
});

test("an edit that does not fit on the phone says so", async () => {
  await renderApp("tasks/task");
  const button = await screen.findByRole("button", { name: "Start" });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("database or disk is full"));

  fireEvent.press(button);

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

test("the count of open tasks includes an open check, but not a finished one", async () => {
  const window = {
    isRostered: false,
    opensAt: new Date(Date.now() - 60_000).toISOString(),
    dueAt: new Date(Date.now() + 3_600_000).toISOString(),
  };
  const items = [
    buildOccurrence({ ...window, id: "open" }),
    buildOccurrence({ ...window, id: "done", status: "done", completedAt: window.opensAt }),
  ];
  listOfflineTasks.mockResolvedValue({ items, nextCursor: null });

  await renderApp("tasks");

  expect(await screen.findByText("1 open · 0 overdue")).toBeOnTheScreen();
});

test("without templates, the list has no button for them", async () => {
  await renderApp("tasks", MANAGER);

  await screen.findByText("1 open · 0 overdue");

  expect(screen.queryByRole("button", { name: "Repeating tasks" })).toBeNull();
});

test.each([
  { path: "tasks", hasTemplates: true },
  { path: "tasks/new", hasTemplates: false },
])(
  "$path leads to the presets if hasTemplates is $hasTemplates",
  async ({ path, hasTemplates }) => {
    getUsage.mockResolvedValue({ hasTemplates });
    await renderApp(path, MANAGER);

    fireEvent.press(await screen.findByRole("button", { name: "Repeating tasks" }));

    expect(await screen.findByText("Crash cart check")).toBeOnTheScreen();
  },
);

test("staff reach their department's monthly log", async () => {
  getUsage.mockResolvedValue({ hasTemplates: true });
  listTemplates.mockResolvedValue([TEMPLATE]);
  await renderApp("tasks");

  fireEvent.press(await screen.findByRole("button", { name: "Repeating tasks" }));
  fireEvent.press(await screen.findByRole("button", { name: /Blood fridge/ }));

  expect(await screen.findByRole("button", { name: "PDF to sign" })).toBeOnTheScreen();
});

test("a preset that the department has in Turkish is not offered in English", async () => {
  listTemplates.mockResolvedValue([{ ...TEMPLATE, title: "İlaç buzdolabı" }]);
  await renderApp("task-templates", MANAGER);

  await screen.findByText("Crash cart check");

  expect(screen.queryByText("Medicine fridge")).toBeNull();
});

test("staff are offered no preset", async () => {
  await renderApp("task-templates");

  await screen.findByText("No repeating tasks");

  expect(screen.queryByText("Crash cart check")).toBeNull();
});

test("a failed item whose device is not on the phone is reported under the check's title", async () => {
  const item = buildChecklistItem({ kind: "pass_fail", assetId: "unknown" });
  const answeredAt = "2027-01-04T09:00:00Z";
  const answer = { id: "answer", itemId: item.id, value: false, answeredBy: "nurse", answeredAt };
  const items = [buildTask({ checklist: [item], answers: [answer] })];
  listOfflineTasks.mockResolvedValue({ items, nextCursor: null });
  await renderApp("tasks/task");

  fireEvent.press(await screen.findByRole("button", { name: /Report a fault/ }));

  expect(await screen.findByDisplayValue("Restock the crash cart")).toBeOnTheScreen();
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { layOutLists, renderApp } from "../support/render-app";
import { buildTask } from "../support/tasks";

const listOfflineTasks = jest.fn();

beforeEach(() => {
  listOfflineTasks.mockResolvedValue({ items: [buildTask()], nextCursor: null });
  mockApi({ ...DIRECTORY_ROUTES, "GET /tasks/offline-set": listOfflineTasks });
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

import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { registerBackgroundTask } from "@/device/background-task";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.mocked(registerTaskAsync).mockResolvedValue());

test("the defined task is registered at the shortest interval", () => {
  registerBackgroundTask(jest.fn());

  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

test.each([
  ["success", () => Promise.resolve(), 1],
  ["failure", () => Promise.reject(new Error("disk full")), 2],
])("a run's %s is reported to the system", async (_name, runTask, expectedResult) => {
  registerBackgroundTask(runTask);

  const [, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  expect(await executeTask({} as never)).toBe(expectedResult);
});

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";
import { buildTask } from "../support/tasks";

test.each([
  ["increment", 45],
  ["decrement", 35],
])("a screen reader's %s changes a progress of 40 to %d", async (actionName, expected) => {
  const items = [buildTask({ status: "in_progress", progress: 40 })];
  mockApi({ ...DIRECTORY_ROUTES, "GET /tasks/offline-set": () => ({ items, nextCursor: null }) });
  await renderApp("tasks/task");
  const slider = await screen.findByRole("adjustable", { name: "Progress" });

  fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });

  await waitFor(() => expect(slider).toHaveAccessibilityValue({ now: expected }));
});

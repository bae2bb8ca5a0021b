import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";

afterEach(() => jest.mocked(Date.now).mockRestore());

test("resuming after the idle timeout hides the open screen from screen readers", async () => {
  mockApi(DIRECTORY_ROUTES);
  await renderApp("settings");
  const heading = await screen.findByRole("heading", { name: "Settings" });
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 31 * 60_000);

  await act(async () => {
    for (const [, listener] of [...jest.mocked(AppState.addEventListener).mock.calls]) {
      listener("active");
    }
  });

  expect(heading).not.toBeVisible();
});

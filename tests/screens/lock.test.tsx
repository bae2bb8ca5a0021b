import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { IDLE_TIMEOUT_MS } from "@/lib/idle-lock";
import { i18n } from "@/locales/i18n";
import { updateSettings } from "@/stores/settings-store";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { layOutLists, renderApp } from "../support/render-app";

async function resumeAfterIdleTimeout() {
  const getTime = jest.spyOn(Date, "now");
  getTime.mockReturnValue(Date.now() + IDLE_TIMEOUT_MS);
  await act(async () => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === "change") listener("active");
    }
  });
  getTime.mockRestore();
}

test("changing a shared phone to personal does not replace the next code", async () => {
  mockApi(DIRECTORY_ROUTES);
  await renderApp("settings");
  act(() => updateSettings({ deviceType: "shared" }));
  fireEvent.press(await screen.findByText("This phone"));
  layOutLists();
  fireEvent.press(await screen.findByText("Personal"));

  await resumeAfterIdleTimeout();

  await screen.findByRole("button", { name: i18n.t("auth.emailMeCode") });
  expect(screen.queryByRole("button", { name: i18n.t("auth.unlock") })).not.toBeOnTheScreen();
});

test("resuming after the idle timeout hides the open screen from screen readers", async () => {
  mockApi(DIRECTORY_ROUTES);
  await renderApp("settings");
  const heading = await screen.findByRole("heading", { name: "Settings" });

  await resumeAfterIdleTimeout();

  expect(heading).not.toBeVisible();
});

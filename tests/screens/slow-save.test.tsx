import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";

const ADMIN_TOKENS = { staffId: "admin", accessToken: "access", refreshToken: "refresh" };

/** Saves the form at `path`, goes back, and returns a function that sends the response. */
async function leaveDuringSave(path: string, route: string) {
  let resolveResponse: ((body: object) => void) | undefined;
  mockApi({
    ...DIRECTORY_ROUTES,
    [route]: () => new Promise((resolve) => (resolveResponse = resolve)),
  });
  await renderApp(path, { tokens: ADMIN_TOKENS });
  fireEvent.press(await screen.findByRole("button", { name: "Save" }));
  await waitFor(() => expect(resolveResponse).toBeDefined());
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  return () => act(async () => resolveResponse?.({ id: "record" }));
}

test("a save that ends after its form was left does not replace the tabs", async () => {
  const sendResponse = await leaveDuringSave("leave/sick?staffId=nurse", "POST /leave/sick-leave");

  await sendResponse();

  expect(screen.getByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
});

test("a save that ends after its form was left does not close the next screen", async () => {
  const sendResponse = await leaveDuringSave("settings/facility", "PUT /facility");
  fireEvent.press(await screen.findByRole("button", { name: "Notifications" }));

  await sendResponse();

  await screen.findByText(/saved/);
  expect(screen.getByRole("heading", { name: "Notifications" })).toBeOnTheScreen();
});

import { cleanupAsync, fireEventAsync, screen } from "@testing-library/react-native";

import { registerStoredUser } from "@/offline/stored-users";
import { updateSettings } from "@/stores/settings-store";

import { mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";

const UNCONFIGURED_BUILD = { apiUrl: null, tokens: null };

async function enterAddress(address: string) {
  await renderApp("", UNCONFIGURED_BUILD);
  await fireEventAsync.changeText(screen.getByLabelText("Server address"), address);
  await fireEventAsync.press(screen.getByRole("button", { name: "Connect" }));
}

beforeEach(() => {
  updateSettings({ serverUrl: null });
  mockApi({
    "GET /health": ({ baseURL }) => (baseURL === "https://koridor.test" ? { status: "ok" } : {}),
  });
});

test("the address is asked for once", async () => {
  await enterAddress("koridor.test");
  await screen.findByText("Server: koridor.test");
  await cleanupAsync();

  await renderApp("", UNCONFIGURED_BUILD);

  expect(await screen.findByRole("button", { name: "Change" })).toBeOnTheScreen();
});

test.each([
  ["http://koridor.test", /Only https/],
  ["other.test", /No Koridor server/],
])("the address %s is not accepted", async (address, expectedMessage) => {
  await enterAddress(address);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("the address cannot change while a user's data is on the phone", async () => {
  await registerStoredUser("nurse");

  await enterAddress("koridor.test");

  await screen.findByText("Server: koridor.test");
  expect(screen.queryByRole("button", { name: "Change" })).toBeNull();
});

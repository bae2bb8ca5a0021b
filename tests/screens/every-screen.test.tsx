import { screen, waitFor } from "@testing-library/react-native";

import { common } from "@/locales/en/common";
import { RootStack } from "@/navigation/root-stack";

import type { ApiServer } from "../../e2e/support/api-server";
import { createDemoServer, startDemoServer } from "../support/demo-server";
import { layOutLists, renderApp } from "../support/render-app";

const { Tabs, ...stackScreens } = RootStack.config.screens;
const PATHS = Object.values({ ...Tabs.screen.config.screens, ...stackScreens }).flatMap((route) =>
  "linking" in route && route.linking !== "*" ? [route.linking] : [],
);
const { crashed, loadFailed, needsConnection, noAccess, notFound } = common.states;
const FAILURE_TITLES = [crashed, loadFailed, needsConnection, noAccess, notFound];

let server: ApiServer;
let demo: Awaited<ReturnType<typeof startDemoServer>>;

beforeAll(async () => {
  server = await createDemoServer();
  demo = await startDemoServer(server);
});
afterAll(() => server.kill());

test.each(PATHS)("/%s renders the demo hospital", async (template) => {
  const path = Object.entries(demo.pathParams).reduce(
    (result, [name, value]) => result.replace(name, value),
    template,
  );

  await renderApp(path, demo);
  await waitFor(() => expect(screen.queryAllByLabelText(common.loading).length).toBe(0));
  layOutLists();

  expect(FAILURE_TITLES.filter((title) => screen.queryAllByText(title).length > 0)).toEqual([]);
});

test("an unknown link shows not found", async () => {
  await renderApp("no-such-screen", demo);

  expect(screen.getByText("Not found")).toBeOnTheScreen();
});

test("a fresh install shows sign-in", async () => {
  await renderApp("", { tokens: null });

  expect(screen.getByRole("button", { name: "Send code" })).toBeOnTheScreen();
});

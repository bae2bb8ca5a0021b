import { screen, waitFor } from "@testing-library/react-native";

import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { buildLeaveRequest, buildLeaveSet } from "../support/leave";
import { layOutLists, renderApp } from "../support/render-app";

beforeEach(() => {
  const request = buildLeaveRequest({ note: "Family wedding" });
  mockApi({ ...DIRECTORY_ROUTES, "GET /leave/offline-set": () => buildLeaveSet([request]) });
});

test("own leave is listed from the offline set alone", async () => {
  await renderApp("leave");
  await waitFor(() => expect(screen.queryByLabelText("Loading")).toBeNull());

  layOutLists();

  expect(await screen.findByText("Annual leave · 5 days")).toBeOnTheScreen();
});

test("an own request opens from the offline set alone", async () => {
  await renderApp("leave/request");

  expect(await screen.findByText("Family wedding")).toBeOnTheScreen();
});

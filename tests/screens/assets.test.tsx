import { fireEventAsync, screen } from "@testing-library/react-native";

import { buildAsset } from "../support/assets";
import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { renderApp } from "../support/render-app";
import { buildTicket } from "../support/tickets";

const FOREIGN_ASSET = { ...buildAsset({ departmentId: "other-department" }), hasOpenFault: true };

const ROUTES = {
  ...DIRECTORY_ROUTES,
  "GET /assets/offline-versions": () => ({ hasAssets: false, departments: [] }),
  "GET /assets/lookup": () => [FOREIGN_ASSET],
  "GET /tickets/offline-set": () => ({ items: [], nextCursor: null }),
};

async function submitCode(code: string) {
  await renderApp("assets/scan");
  await screen.findByText("Camera access is off");
  await fireEventAsync.changeText(screen.getByLabelText("Asset or serial number"), code);
  await fireEventAsync.press(screen.getByRole("button", { name: "Find the device" }));
}

test("with the camera denied, a typed number opens the label of another department", async () => {
  mockApi(ROUTES);

  await submitCode("00412");

  expect(await screen.findByText(/A fault has already been reported/)).toBeOnTheScreen();
  expect(screen.queryByText("History")).toBeNull();
});

test("an unknown number offers a report without a device", async () => {
  mockApi({ ...ROUTES, "GET /assets/lookup": () => [] });

  await submitCode("999");

  expect(await screen.findByText(/No device has this code/)).toBeOnTheScreen();
});

test("the reporter sees that nobody has taken a critical fault", async () => {
  const ticket = buildTicket({ urgency: "critical", escalatedAt: "2027-01-04T08:15:00Z" });
  mockApi({ ...ROUTES, "GET /tickets/offline-set": () => ({ items: [ticket], nextCursor: null }) });

  await renderApp("tickets/ticket");

  expect(await screen.findByText(/Nobody has taken this critical fault/)).toBeOnTheScreen();
});

test("a nurse in a facility without devices gets no Devices segment", async () => {
  mockApi(ROUTES);

  await renderApp("maintenance");

  await screen.findByRole("tab", { name: "Calendar" });
  expect(screen.queryByRole("tab", { name: "Devices" })).toBeNull();
});

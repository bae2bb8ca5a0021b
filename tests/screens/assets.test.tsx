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

function renderAppAs(staffId: string, path: string) {
  return renderApp(path, { tokens: { staffId, accessToken: "access", refreshToken: "refresh" } });
}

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

test.each(["nurse", "manager"])(
  "a %s in a facility without devices gets no Devices segment",
  async (staffId) => {
    mockApi(ROUTES);

    await renderAppAs(staffId, "maintenance");

    await screen.findByRole("tab", { name: "Calendar" });
    expect(screen.queryByRole("tab", { name: "Devices" })).toBeNull();
  },
);

test.each([
  { hasAssets: false, action: /^New device/, expectedHeading: "New device" },
  { hasAssets: false, action: "Import devices", expectedHeading: "Import devices" },
  { hasAssets: false, action: "Maintenance report", expectedHeading: "Maintenance report" },
  { hasAssets: false, action: "Target times", expectedHeading: "Target times" },
  { hasAssets: true, action: "QR labels", expectedHeading: "QR labels" },
  { hasAssets: true, action: "Calibrations due", expectedHeading: "Calibrations due" },
])("$expectedHeading is two taps from the tab", async ({ hasAssets, action, expectedHeading }) => {
  mockApi({ ...ROUTES, "GET /assets/offline-versions": () => ({ hasAssets, departments: [] }) });
  await renderAppAs("admin", "maintenance");

  await fireEventAsync.press(await screen.findByRole("button", { name: "More actions" }));
  await fireEventAsync.press(await screen.findByRole("button", { name: action }));

  expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

test("a ticket names its device once", async () => {
  const asset = buildAsset();
  const ticket = buildTicket({ assetId: asset.id, asset: asset.name });
  mockApi({
    ...ROUTES,
    "GET /assets/lookup": () => [asset],
    "GET /tickets/offline-set": () => ({ items: [ticket], nextCursor: null }),
  });

  await renderApp("tickets/ticket");

  await screen.findByText("Device 00412");
  expect(screen.getAllByText(asset.name)).toHaveLength(1);
});

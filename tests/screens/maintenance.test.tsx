import { fireEventAsync, screen } from "@testing-library/react-native";
import { launchCameraAsync } from "expo-image-picker";

import type { OutboxItem } from "@/api/generated/api.schemas";
import { phoneFilePicker } from "@/device/file-picker";

import { buildAsset } from "../support/assets";
import { DIRECTORY_ROUTES } from "../support/directory";
import { createFakeAdapters } from "../support/fake-adapters";
import { mockApi } from "../support/fake-api";
import { buildResult, parseItems } from "../support/outbox";
import { layOutLists, renderApp } from "../support/render-app";
import { buildTicket, PRESSURE_SENSOR } from "../support/tickets";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
}));

const TICKET = buildTicket({
  status: "in_progress",
  technicianId: "technician",
  labourCost: "500.00",
  materials: [PRESSURE_SENSOR],
  totalCost: "651.00",
});

const READ_ROUTES = {
  ...DIRECTORY_ROUTES,
  "GET /tickets/offline-set": () => ({ items: [TICKET], nextCursor: null }),
  "GET /maintenance-plans/occurrences": () => [],
};

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole("button", { name }));
}

async function openReportWithDeniedCamera() {
  const adapters = { ...createFakeAdapters(), filePicker: phoneFilePicker };
  await renderApp("tickets/new", { adapters });
  await pressButton("Infusion pump 12");
  await pressButton("Add a photo");
  await pressButton("Take photo");
}

beforeEach(() => mockApi(READ_ROUTES));

test("a denied camera is not started, and a message says how to allow it", async () => {
  await openReportWithDeniedCamera();

  expect(await screen.findByText(/open your phone's settings/)).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("with the camera denied, the text report is still sent", async () => {
  const sentItems: OutboxItem[] = [];
  mockApi({
    ...READ_ROUTES,
    "POST /sync/outbox": (request) => {
      const item = parseItems(request)[0]!;
      sentItems.push(item);
      const ticket = buildTicket({ id: item.recordId, number: 1043 });
      return {
        results: [buildResult(item, { record: { recordType: "ticket", ticket, events: [] } })],
      };
    },
  });
  await openReportWithDeniedCamera();
  await pressButton("Not now");

  await pressButton("Send report");

  await screen.findByText("Ticket 1043");
  expect(sentItems).toMatchObject([{ payload: { asset: "Infusion pump 12", photoFileIds: [] } }]);
});

test("a report that the server does not answer says that it has not reached anyone", async () => {
  await renderApp("tickets/new");
  await pressButton("Infusion pump 12");

  await pressButton("Send report");

  expect(await screen.findByText(/This report has not reached anyone yet/)).toBeOnTheScreen();
});

test("the reporter sees the costs but cannot change them", async () => {
  await renderApp("tickets/ticket");

  expect(await screen.findByText("₺651.00")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Add material|Labour|Pressure sensor/ })).toBeNull();
});

test("the calendar says when a day has no maintenance", async () => {
  await renderApp("maintenance");

  await fireEventAsync.press(await screen.findByRole("tab", { name: "Calendar" }));

  expect(await screen.findByText("No maintenance on this day")).toBeOnTheScreen();
});

test("a nurse has no access to the plan form", async () => {
  await renderApp("plans/new");

  expect(await screen.findByText("No access")).toBeOnTheScreen();
});

test("resolving a ticket whose device is out of use requires the answer whether it is back", async () => {
  const ticket = { ...TICKET, assetId: "pump" };
  mockApi({
    ...READ_ROUTES,
    "GET /tickets/offline-set": () => ({ items: [ticket], nextCursor: null }),
    "GET /assets/lookup": () => [buildAsset({ status: "out_of_use" })],
  });
  await renderApp("tickets/ticket", {
    tokens: { staffId: "technician", accessToken: "access", refreshToken: "refresh" },
  });
  await screen.findByText("Out of use");

  await pressButton("Resolve");
  await pressButton("Mark resolved");

  expect(await screen.findByText("Make a choice.")).toBeOnTheScreen();
});

test("a late ticket's card says how late it is", async () => {
  const repairDueAt = new Date(Date.now() - 3.25 * 3_600_000).toISOString();
  const items = [{ ...TICKET, responseDueAt: null, repairDueAt }];
  mockApi({ ...READ_ROUTES, "GET /tickets/offline-set": () => ({ items, nextCursor: null }) });
  await renderApp("maintenance");
  await screen.findByText(/^1 open/);

  layOutLists();

  expect(await screen.findByText(/^3\sh late$/)).toBeOnTheScreen();
});

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { AnnouncementRead } from "@/api/generated/api.schemas";

import { DIRECTORY_ROUTES } from "../support/directory";
import { createFakeAdapters } from "../support/fake-adapters";
import { createHttpError, mockApi } from "../support/fake-api";
import { findInList, renderApp } from "../support/render-app";

const PATH = "/announcements/oxygen";
const ANNOUNCEMENT: AnnouncementRead = {
  recordType: "announcement",
  id: "oxygen",
  authorId: "nurse",
  title: "Oxygen line work",
  body: "Use cylinders on Friday.",
  attachments: [],
  isUrgent: false,
  departmentIds: [],
  roles: [],
  endDate: "2099-01-20",
  endAt: "2099-01-20T21:00:00Z",
  revision: 2,
  earlierRevisionCount: 1,
  createdAt: "2027-01-04T09:00:00Z",
  correctedAt: "2027-01-05T09:00:00Z",
  withdrawnAt: null,
  confirmedRevision: null,
};
const REVISION = {
  ...ANNOUNCEMENT,
  revision: 1,
  body: "Use cylinders on Thursday.",
  confirmedAt: null,
  confirmationCount: 3,
};

function mockAnnouncement(routes: Parameters<typeof mockApi>[0] = {}) {
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /announcements/active": () => [ANNOUNCEMENT],
    [`GET ${PATH}`]: () => ANNOUNCEMENT,
    [`GET ${PATH}/recipients`]: () => [{ staffId: "colleague", confirmedAt: null, isOnDuty: true }],
    [`GET ${PATH}/revisions`]: () => ({ items: [REVISION], nextCursor: null }),
    ...routes,
  });
}

async function openAnnouncement(routes: Parameters<typeof mockApi>[0], suffix = "") {
  mockAnnouncement(routes);
  await renderApp(`announcements/oxygen${suffix}`);
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

test("a corrected announcement leads to its earlier text", async () => {
  await openAnnouncement({});
  await screen.findByRole("button", { name: "Remind 1 person" });

  await pressButton(/See the earlier version/);

  expect(await findInList("Use cylinders on Thursday.")).toBeOnTheScreen();
});

test("the list leads straight to a corrected announcement's earlier text", async () => {
  mockAnnouncement({ "GET /announcements": () => ({ items: [ANNOUNCEMENT], nextCursor: null }) });
  await renderApp("announcements");

  fireEvent.press(await findInList("See the earlier version"));

  expect(await findInList("Use cylinders on Thursday.")).toBeOnTheScreen();
});

test("Export the list shares the recipients as a CSV file", async () => {
  const adapters = createFakeAdapters();
  const bytes = new TextEncoder().encode("Name;Confirmed");
  mockAnnouncement({ [`GET ${PATH}/export`]: () => bytes.buffer });
  await renderApp("announcements/oxygen", { adapters });

  await pressButton("More actions");
  await pressButton("Export the list");

  await waitFor(() =>
    expect(adapters.fileSharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: "Oxygen line work.csv", bytes }),
    ),
  );
});

test("Remind notifies those who have not confirmed", async () => {
  const remind = jest.fn();
  await openAnnouncement({ [`POST ${PATH}/remind`]: remind });

  await pressButton("Remind 1 person");

  await waitFor(() => expect(remind).toHaveBeenCalledTimes(1));
});

test("Withdraw withdraws the announcement after a confirmation", async () => {
  let withdrawnAt: string | null = null;
  await openAnnouncement({
    [`POST ${PATH}/withdraw`]: () => (withdrawnAt = "2027-01-06T09:00:00Z"),
    "GET /announcements/active": () => (withdrawnAt ? [] : [ANNOUNCEMENT]),
    [`GET ${PATH}`]: () => ({ ...ANNOUNCEMENT, withdrawnAt }),
  });

  await pressButton("More actions");
  await pressButton("Withdraw");
  await pressButton("Yes, withdraw");

  expect(await screen.findByText(/was withdrawn and no longer applies/)).toBeOnTheScreen();
});

test("a correction replaces someone else's only after a warning", async () => {
  const sentRevisions: number[] = [];
  await openAnnouncement(
    {
      [`PUT ${PATH}`]: (request) => {
        sentRevisions.push(JSON.parse(request.data).revision);
        throw createHttpError(request, 409, "announcement_changed", { revision: 3 });
      },
    },
    "/edit",
  );
  fireEvent.changeText(await screen.findByLabelText("Text"), "Use cylinders on Monday.");
  await pressButton("Save");
  await screen.findByText(/Someone else corrected this announcement/);

  await pressButton("Save");

  await waitFor(() => expect(sentRevisions).toEqual([2, 3]));
});

import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { CoverRequestDetail, LeaveStatus } from "@/api/generated/api.schemas";

import { buildCoverOffer, buildCoverRequest } from "../support/cover";
import { DIRECTORY_ROUTES } from "../support/directory";
import { mockApi } from "../support/fake-api";
import { buildLeaveRequest } from "../support/leave";
import { renderApp } from "../support/render-app";

const MANAGER = { tokens: { staffId: "manager", accessToken: "access", refreshToken: "refresh" } };
const PERIOD = { startAt: "2080-01-01T05:00:00Z", endAt: "2080-01-01T13:00:00Z" };

/** Opens the nurse's leave over one published shift, and returns the list of the writes sent. */
async function openLeave(status: LeaveStatus, coverRequests: CoverRequestDetail[] = []) {
  const writes: string[] = [];
  const shift = { ...PERIOD, departmentId: "department", weekId: "week", role: "participant" };
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /cover-requests": () => ({ items: coverRequests, nextCursor: null }),
    "GET /leave/requests/request": () => ({
      request: buildLeaveRequest({ status }),
      canDecide: true,
      affectedShifts: [{ ...shift, publishedShiftId: "shift" }],
      events: [],
      balances: [],
      absences: [],
      colleagueRequests: [],
    }),
    "POST /leave/requests/request/approve": () => writes.push("approve"),
    "POST /leave/requests/request/cover": () => writes.push("cover"),
  });
  await renderApp("leave/request", MANAGER);
  return writes;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

async function confirmApproval() {
  await pressButton("Approve leave");
  await waitFor(() => expect(screen.queryByText("Approve this leave?")).toBeNull());
}

test("approving leave opens cover for its shifts by default", async () => {
  const writes = await openLeave("pending");

  await pressButton("Approve");
  await confirmApproval();

  expect(writes).toEqual(["approve", "cover"]);
});

test("leave can be approved without opening cover", async () => {
  const writes = await openLeave("pending");

  await pressButton("Approve");
  await userEvent.press(screen.getByRole("switch", { name: /Find cover for 1 shift/ }));
  await confirmApproval();

  expect(writes).toEqual(["approve"]);
});

test("cover can be opened for leave that was approved earlier", async () => {
  const writes = await openLeave("approved");

  await pressButton("Find cover for 1 shift");

  await waitFor(() => expect(writes).toEqual(["cover"]));
});

test("a shift with open cover shows its state in place of the button", async () => {
  await openLeave("approved", [buildCoverRequest(PERIOD)]);

  expect(await screen.findByText("Cover needed")).toBeOnTheScreen();
  expect(screen.queryByText("Find cover for 1 shift")).toBeNull();
});

test("Home counts only the cover approvals that have no card of their own", async () => {
  const requests = ["first", "second", "third"].map((id) =>
    buildCoverRequest({ ...PERIOD, id, offers: [buildCoverOffer()] }),
  );
  mockApi({
    ...DIRECTORY_ROUTES,
    "GET /cover-requests": () => ({ items: requests, nextCursor: null }),
    "GET /approvals": () => ({
      items: requests.map((coverRequest) => ({
        kind: "cover_request",
        id: coverRequest.id,
        dueAt: coverRequest.startAt,
        coverRequest,
      })),
      counts: { leaveRequests: 0, shiftWeeks: 0, coverRequests: 3, privacyRequests: 0 },
    }),
  });

  await renderApp("", MANAGER);

  expect(await screen.findByText("1 cover request")).toBeOnTheScreen();
  expect(screen.getAllByTestId("cover-request-card")).toHaveLength(2);
});

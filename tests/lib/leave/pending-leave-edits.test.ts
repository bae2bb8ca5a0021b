import type { OutboxItem } from "@/api/generated/api.schemas";
import { applyPendingLeaveItems } from "@/lib/leave/pending-leave-edits";

import { buildLeaveRequest, buildLeaveSet } from "../../support/leave";

const ITEM_FIELDS = { id: "item", recordId: "request", updatedAt: "2027-01-05T08:00:00Z" };
const REQUEST_ITEM: OutboxItem = {
  ...ITEM_FIELDS,
  kind: "leave.request",
  payload: { type: "annual", startDate: "2027-12-29", endDate: "2028-01-02" },
};
const WITHDRAW_ITEM: OutboxItem = { ...ITEM_FIELDS, kind: "leave.withdraw" };

test("an unsent request counts as pending days in each year", () => {
  const { balances } = applyPendingLeaveItems(buildLeaveSet(), [REQUEST_ITEM], "nurse");

  expect(balances.map(({ pendingDays }) => pendingDays)).toEqual([0, 3, 2]);
});

test("a request that a live update has confirmed is listed once", () => {
  const confirmed = buildLeaveSet([buildLeaveRequest()]);

  const { requests } = applyPendingLeaveItems(confirmed, [REQUEST_ITEM], "nurse");

  expect(requests).toMatchObject([{ version: 1 }]);
});

test("an unsent request can be withdrawn", () => {
  const items = [REQUEST_ITEM, WITHDRAW_ITEM];

  const { requests } = applyPendingLeaveItems(buildLeaveSet(), items, "nurse");

  expect(requests).toMatchObject([{ status: "withdrawn", hasUnsentEdit: true }]);
});

test("an unsent withdrawal does not hide an approval", () => {
  const confirmed = buildLeaveSet([buildLeaveRequest({ status: "approved" })]);

  const { requests } = applyPendingLeaveItems(confirmed, [WITHDRAW_ITEM], "nurse");

  expect(requests).toMatchObject([{ status: "approved" }]);
});

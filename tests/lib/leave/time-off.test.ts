import { listStaffIdsOnTimeOff, mergeTimeOff } from "@/lib/leave/time-off";

import { buildLeaveRequest } from "../../support/leave";

const ABSENCE = {
  id: "absence",
  staffId: "nurse",
  date: "2027-02-12",
  reason: "No call",
};

test("a pending request does not count as away", () => {
  const entries = mergeTimeOff([buildLeaveRequest({ status: "pending" })], []);

  expect(listStaffIdsOnTimeOff(entries, "2027-02-12")).toEqual([]);
});

test("a person with leave and an absence on one day counts once", () => {
  const entries = mergeTimeOff([buildLeaveRequest({ status: "approved" })], [ABSENCE]);

  expect(listStaffIdsOnTimeOff(entries, "2027-02-12")).toEqual(["nurse"]);
});

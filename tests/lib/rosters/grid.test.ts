import type { RosterPerson } from "@/api/generated/api.schemas";
import { getRowSignature, listCoverage, listGridPeople } from "@/lib/rosters/grid";
import { getMonthGridLayout } from "@/lib/rosters/grid-layout";
import { getMonthStatus, listWeekKeys, type RosterMonth } from "@/lib/rosters/month";
import { calculateMonthTotals } from "@/lib/rosters/totals";

import {
  buildMonth,
  buildPerson,
  buildShift,
  buildTestPeriod,
  buildWeek,
  TIME_ZONE,
} from "../../support/shifts";

function getMondayCoverage(month: RosterMonth) {
  return listCoverage(month, listGridPeople(month, TIME_ZONE), TIME_ZONE).get("2027-01-11")?.[0];
}

function getJanuaryTotals(person: Partial<RosterPerson>, ...periods: [number, string][]) {
  const shifts = periods.map(([day, hours]) => buildTestPeriod(day, hours));
  return calculateMonthTotals(buildPerson("nurse", person), shifts, "2027-01-01", TIME_ZONE);
}

test.each([
  { monthStart: "2027-02-01", expected: ["2027-02-01", "2027-02-22"] },
  { monthStart: "2027-03-01", expected: ["2027-03-01", "2027-03-29"] },
  { monthStart: "2027-05-01", expected: ["2027-04-26", "2027-05-31"] },
])("the month of $monthStart has the weeks from $expected", ({ monthStart, expected }) => {
  const weeks = listWeekKeys({ departmentId: "department", monthStart });

  expect([weeks[0]?.weekStart, weeks.at(-1)?.weekStart]).toEqual(expected);
});

test("a month whose first days were published with the previous one is not planned yet", () => {
  const week = {
    ...buildWeek([buildShift(0, "08-16")]),
    weekStart: "2026-12-28",
    status: "published" as const,
  };

  expect(getMonthStatus(buildMonth(week))).toBeUndefined();
});

test("a shift counts whole in the month in which it starts", () => {
  expect(getJanuaryTotals({}, [-11, "16-08"], [20, "08-08"])).toEqual({
    hours: 24,
    requiredHours: 160,
    balance: -136,
    nightCount: 1,
    weekendCount: 1,
  });
});

test("a worker's break is not counted", () => {
  const breaks = [
    { maxShiftHours: 11, breakHours: 1 },
    { maxShiftHours: 24, breakHours: 1.5 },
  ];

  expect(getJanuaryTotals({ breaks }, [0, "08-16"], [2, "08-20"]).hours).toBe(17.5);
});

test.each([
  { isPending: false, expected: 0 },
  { isPending: true, expected: 8 },
])("a shift on leave (pending: $isPending) counts $expected hours", ({ isPending, expected }) => {
  const leave = {
    startDate: "2027-01-11",
    endDate: "2027-01-11",
    leaveType: "sick" as const,
    isPending,
  };

  expect(getJanuaryTotals({ timeOff: [leave] }, [0, "08-16"]).hours).toBe(expected);
});

test("someone on leave leaves their slot open", () => {
  const leave = { ...buildTestPeriod(0, "00-00"), kind: "leave" as const };
  const week = buildWeek([buildShift(0, "08-16", "nurse", "colleague")], [leave]);

  expect(getMondayCoverage(buildMonth(week))?.openCount).toBe(1);
});

test.each([
  { validUntil: "2027-01-11", expected: [] },
  { validUntil: "2027-01-10", expected: [{ name: "ACLS", count: 1 }] },
])("a qualification until $validUntil leaves $expected missing", ({ validUntil, expected }) => {
  const week = buildWeek([{ ...buildShift(0, "08-16", "nurse"), shiftTypeId: "day" }]);
  const shiftType = { id: "day", requiredQualifications: [{ name: "ACLS", count: 1 }] };
  const month = buildMonth(week, {
    people: [buildPerson("nurse", { qualifications: [{ name: "ACLS", validUntil }] })],
    shiftTypes: [shiftType as RosterMonth["shiftTypes"][number]],
  });

  expect(getMondayCoverage(month)?.missingQualifications).toEqual(expected);
});

test("an assignment changes the row of that person only", () => {
  const [before = [], after = []] = [["nurse"], ["nurse", "colleague"]].map((staffIds) =>
    listGridPeople(buildMonth(buildWeek([buildShift(0, "08-16", ...staffIds)])), TIME_ZONE).map(
      getRowSignature,
    ),
  );

  expect(after.map((signature, index) => signature !== before[index])).toEqual([
    false,
    true,
    false,
  ]);
});

const SMALL_PHONE = { width: 360, height: 640, fontScale: 1 };

test("a small phone's cells are touch targets", () => {
  expect(getMonthGridLayout(SMALL_PHONE, 35, false)).toMatchObject({
    cellWidth: 44,
    rowHeight: 44,
  });
});

test("a small phone's overview shows two weeks", () => {
  const { nameWidth, cellWidth } = getMonthGridLayout(SMALL_PHONE, 35, true);

  expect((SMALL_PHONE.width - nameWidth) / cellWidth).toBe(14);
});

test("a tall window's overview has at most 32 rows", () => {
  expect(getMonthGridLayout({ width: 1024, height: 1504, fontScale: 1 }, 35, true).rowHeight).toBe(
    42,
  );
});

test("a tablet shows the whole month without scrolling", () => {
  const tablet = { width: 1180, height: 820, fontScale: 1 };

  expect(getMonthGridLayout(tablet, 34, false).contentWidth).toBe(1180);
});

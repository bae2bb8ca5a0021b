import { describeChange } from "@/lib/shifts/describe-change";
import { createShiftFormatters } from "@/lib/shifts/shift-formatters";

import { buildShift, buildTestPeriod, TIME_ZONE } from "../../support/shifts";

const { formatTimeRange, formatShift } = createShiftFormatters("en", {
  timeZone: TIME_ZONE,
  currency: "TRY",
});

test.each([
  { hours: "16-00", expected: "16:00 – 24:00" },
  { hours: "19-09", expected: "19:00 – 09:00 +1" },
  { hours: "08-08", expected: "08:00 – 08:00 +1" },
])("$hours is written $expected", ({ hours, expected }) => {
  expect(formatTimeRange(buildTestPeriod(0, hours))).toBe(expected);
});

test("a change lists each field and person that differs", () => {
  const before = buildShift(0, "08-16", "Zeynep", "Mert");
  const after = { ...buildShift(0, "09-17", "Mert", "Elif"), headcount: 3 };

  const lines = describeChange({ before, after }, { formatShift, getStaffName: (id) => id });

  expect(lines.map(({ text }) => text)).toEqual([
    "Previously Mon 11 Jan · 08:00 – 16:00",
    "People needed: 2 → 3",
    "Zeynep removed",
    "Mert: Participant → Leader",
    "Elif added (Participant)",
  ]);
});

import type {
  RosterPerson,
  ShiftPeriod,
  ShiftRead,
  ShiftWeekRead,
  UnavailableRange,
} from "@/api/generated/api.schemas";
import { addLocalDays } from "@/lib/dates/local-date";
import type { RosterMonth } from "@/lib/rosters/month";
import { buildPeriod } from "@/lib/shifts/periods";

const WEEK_START = "2027-01-11";

export const TIME_ZONE = "Europe/Istanbul";

/** `day` 0 is Monday 11 January 2027, and `hours` is a range such as "08-16". */
export function buildTestPeriod(day: number, hours: string): ShiftPeriod {
  const times = { startTime: `${hours.slice(0, 2)}:00`, endTime: `${hours.slice(3)}:00` };
  return buildPeriod(addLocalDays(WEEK_START, day), times, TIME_ZONE);
}

/** The first of `staffIds` is the leader. */
export function buildShift(day: number, hours: string, ...staffIds: string[]): ShiftRead {
  return {
    id: `${day}/${hours}`,
    ...buildTestPeriod(day, hours),
    location: "Ward A",
    headcount: 2,
    shiftTypeId: null,
    assignments: staffIds.map((staffId, index) => ({
      staffId,
      role: index === 0 ? "leader" : "participant",
    })),
  };
}

export function buildWeek(
  shifts: ShiftRead[],
  nurseRanges: UnavailableRange[] = [],
): ShiftWeekRead {
  return {
    recordType: "shift_week",
    id: "week",
    departmentId: "department",
    weekStart: WEEK_START,
    status: "draft",
    version: 1,
    submittedBy: null,
    submittedAt: null,
    approverId: null,
    note: null,
    publishedAt: null,
    shifts,
    changes: [],
    recentTimes: [],
    minRestHours: 11,
    availability: [
      { staffId: "nurse", maxHoursIn7Days: 40, unavailableRanges: nurseRanges, workedShifts: [] },
      { staffId: "colleague", maxHoursIn7Days: 72, unavailableRanges: [], workedShifts: [] },
      { staffId: "manager", maxHoursIn7Days: 72, unavailableRanges: [], workedShifts: [] },
    ],
  };
}

export function buildPerson(staffId: string, overrides: Partial<RosterPerson> = {}): RosterPerson {
  return { staffId, requiredHours: 160, breaks: [], timeOff: [], qualifications: [], ...overrides };
}

/** January 2027, with one planned week. */
export function buildMonth(week: ShiftWeekRead, overrides: Partial<RosterMonth> = {}): RosterMonth {
  return {
    departmentId: week.departmentId,
    monthStart: "2027-01-01",
    holidays: [],
    people: week.availability.map(({ staffId }) => buildPerson(staffId)),
    minRestHours: week.minRestHours,
    availability: week.availability,
    weeks: [week],
    shifts: week.shifts,
    shiftTypes: [],
    ...overrides,
  };
}

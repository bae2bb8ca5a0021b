/** The rows, cells and day totals of the month grid. */
import type {
  QualificationRequirement,
  RosterPerson,
  RosterTimeOff,
  ShiftPeriod,
  ShiftRead,
} from "@/api/generated/api.schemas";
import { groupBy } from "@/lib/collections";
import { getLocalDate } from "@/lib/dates/time-zone";
import type { RosterMonth } from "@/lib/rosters/month";
import { calculateMonthTotals, findTimeOff, type MonthTotals } from "@/lib/rosters/totals";
import {
  type Conflict,
  findConflicts,
  findRangeCauses,
  isAbsenceConflict,
} from "@/lib/shifts/conflicts";
import { buildPeriod, hasOverlap, mergePeriods } from "@/lib/shifts/periods";
import { buildSchedule, type Schedule } from "@/lib/shifts/schedule";
import { getLeaderId } from "@/lib/shifts/week-rules";

export interface GridPerson {
  person: RosterPerson;
  schedule: Schedule;
}

export interface GridCell {
  date: string;
  shifts: ShiftRead[];
  /** Shifts in other departments. */
  externalShifts: ShiftPeriod[];
  timeOff: RosterTimeOff | undefined;
  isLeader: boolean;
  hasDayOffRequest: boolean;
  isNotRostered: boolean;
  conflicts: Conflict[];
}

export interface ShiftCoverage {
  shift: ShiftRead;
  /** Someone who is on leave or absent leaves their slot open. */
  openCount: number;
  missingQualifications: QualificationRequirement[];
}

const WHOLE_DAY = { startTime: "00:00", endTime: "00:00" };

export function groupByStartDate<Period extends ShiftPeriod>(
  periods: Period[],
  timeZone: string,
): Map<string, Period[]> {
  return groupBy(periods, ({ startAt }) => getLocalDate(startAt, timeZone));
}

/** Members and everyone who is assigned, including by an edit that the server has not seen. */
export function listGridPeople(month: RosterMonth, timeZone: string): GridPerson[] {
  const shiftsByStaffId = new Map<string, ShiftRead[]>(month.people.map((p) => [p.staffId, []]));
  for (const shift of month.shifts) {
    for (const { staffId } of shift.assignments) {
      shiftsByStaffId.set(staffId, [...(shiftsByStaffId.get(staffId) ?? []), shift]);
    }
  }
  return Array.from(shiftsByStaffId, ([staffId, shifts]) => ({
    person: month.people.find((person) => person.staffId === staffId) ?? {
      staffId,
      requiredHours: null,
      breaks: [],
      timeOff: [],
      qualifications: [],
    },
    schedule: buildSchedule({ ...month, shifts }, staffId, timeZone),
  }));
}

/** Equal for two versions of a person whose rows look the same, whoever else is on their shifts. */
export function getRowSignature({ person, schedule }: GridPerson): string {
  const planShifts = schedule.planShifts.map((shift) => [
    shift.id,
    shift.startAt,
    shift.endAt,
    getLeaderId(shift) === person.staffId,
  ]);
  return JSON.stringify([person, { ...schedule, planShifts }]);
}

export function buildCells({ person, schedule }: GridPerson, dates: string[]): GridCell[] {
  const { timeZone, planShifts, ranges } = schedule;
  const shiftsByDate = groupByStartDate(planShifts, timeZone);
  const externalByDate = groupByStartDate(mergePeriods(schedule.externalShifts), timeZone);
  const conflicts = findConflicts(schedule, planShifts);
  return dates.map((date) => {
    const shifts = shiftsByDate.get(date) ?? [];
    const day = ranges.length > 0 && buildPeriod(date, WHOLE_DAY, timeZone);
    const kinds = ranges.filter((range) => day && hasOverlap(day, range)).map(({ kind }) => kind);
    return {
      date,
      shifts,
      externalShifts: externalByDate.get(date) ?? [],
      timeOff: findTimeOff(person, date),
      isLeader: shifts.some((shift) => getLeaderId(shift) === person.staffId),
      hasDayOffRequest: kinds.includes("day_off_request"),
      isNotRostered: kinds.includes("not_rostered"),
      conflicts: conflicts.filter(({ shiftId }) => shifts.some(({ id }) => id === shiftId)),
    };
  });
}

export function getPersonTotals({ person, schedule }: GridPerson, monthStart: string): MonthTotals {
  const periods = [...schedule.planShifts, ...mergePeriods(schedule.externalShifts)];
  return calculateMonthTotals(person, periods, monthStart, schedule.timeZone);
}

export function isPresent({ schedule }: GridPerson, shift: ShiftPeriod): boolean {
  return !findRangeCauses(schedule, shift).some(isAbsenceConflict);
}

export function listCoverage(
  month: RosterMonth,
  people: GridPerson[],
  timeZone: string,
): Map<string, ShiftCoverage[]> {
  const peopleById = new Map(people.map((entry) => [entry.person.staffId, entry]));
  const coverage = month.shifts.map((shift): ShiftCoverage => {
    const date = getLocalDate(shift.startAt, timeZone);
    const members = shift.assignments
      .flatMap(({ staffId }) => peopleById.get(staffId) ?? [])
      .filter((member) => isPresent(member, shift));
    const countHolders = (name: string): number =>
      members.filter(({ person }) =>
        person.qualifications.some((held) => held.name === name && held.validUntil >= date),
      ).length;
    const shiftType = month.shiftTypes.find(({ id }) => id === shift.shiftTypeId);
    return {
      shift,
      openCount: Math.max(shift.headcount - members.length, 0),
      missingQualifications: (shiftType?.requiredQualifications ?? [])
        .map(({ name, count }) => ({ name, count: count - countHolders(name) }))
        .filter(({ count }) => count > 0),
    };
  });
  return groupBy(coverage, ({ shift }) => getLocalDate(shift.startAt, timeZone));
}

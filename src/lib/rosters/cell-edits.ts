/** What a tap on a cell of the month grid changes, and the edits that make or undo the change. */
import type { ShiftMember, ShiftRead } from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import type { RosterMonth } from "@/lib/rosters/month";
import type { ShiftEdit } from "@/lib/shifts/pending-shift-edits";
import { buildPeriod, getShiftTimes, isSamePeriod, type ShiftTimes } from "@/lib/shifts/periods";
import { isAssigned } from "@/lib/shifts/schedule";
import { formatShortTimes } from "@/lib/shifts/shift-formatters";
import { getLeaderId } from "@/lib/shifts/week-rules";

/** A shift type, or times that the month uses without one. */
export interface ShiftOption extends ShiftTimes {
  key: string;
  label: string;
  shiftTypeId: string | null;
  location: string;
}

export interface CellTarget {
  staffId: string;
  date: string;
  dayShifts: ShiftRead[];
  timeZone: string;
  isPresent: (staffId: string, shift: ShiftRead) => boolean;
}

export function listShiftOptions(month: RosterMonth, timeZone: string): ShiftOption[] {
  const types = month.shiftTypes.filter(({ isArchived }) => !isArchived);
  const typeOptions = types.map(({ id, name, location, ...times }) => {
    const localTimes = {
      startTime: times.startTime.slice(0, 5),
      endTime: times.endTime.slice(0, 5),
    };
    const isAmbiguous = types.some(
      (other) =>
        other.id !== id && other.startTime === times.startTime && other.endTime === times.endTime,
    );
    const label = `${formatShortTimes(localTimes)}${isAmbiguous ? ` ${name}` : ""}`;
    return { key: id, label, shiftTypeId: id, location, ...localTimes };
  });
  const otherOptions = new Map<string, ShiftOption>();
  for (const shift of month.shifts) {
    if (types.some(({ id }) => id === shift.shiftTypeId)) continue;
    const times = getShiftTimes(shift, timeZone);
    const label = formatShortTimes(times);
    if (typeOptions.some((option) => formatShortTimes(option) === label)) continue;
    otherOptions.set(label, {
      key: label,
      label,
      shiftTypeId: null,
      location: shift.location,
      ...times,
    });
  }
  return [...typeOptions, ...otherOptions.values()];
}

/** The day's shifts that `option` stands for, those with the most open slots first. */
export function findOptionShifts(
  option: ShiftOption,
  { date, dayShifts, timeZone }: Pick<CellTarget, "date" | "dayShifts" | "timeZone">,
): ShiftRead[] {
  const period = buildPeriod(date, option, timeZone);
  const countOpen = (shift: ShiftRead): number => shift.headcount - shift.assignments.length;
  return dayShifts
    .filter((shift) =>
      shift.shiftTypeId && option.shiftTypeId
        ? shift.shiftTypeId === option.shiftTypeId
        : isSamePeriod(shift, period),
    )
    .sort((first, second) => countOpen(second) - countOpen(first));
}

/** If the leader leaves, a participant who will be there takes over. */
function removeMember(shift: ShiftRead, { staffId, isPresent }: CellTarget): ShiftRead {
  const members = shift.assignments.filter((member) => member.staffId !== staffId);
  const successor =
    getLeaderId(shift) === staffId &&
    members.find((member) => member.role === "participant" && isPresent(member.staffId, shift));
  const assignments = members.map((member): ShiftMember =>
    member === successor ? { ...member, role: "leader" } : member,
  );
  return { ...shift, assignments };
}

/** The person leads if they will be there and no leader will. */
function addMember(shift: ShiftRead, { staffId, isPresent }: CellTarget): ShiftRead {
  const leaderId = getLeaderId(shift);
  const isLeader = isPresent(staffId, shift) && !(leaderId && isPresent(leaderId, shift));
  const members = shift.assignments.map((member): ShiftMember =>
    isLeader && member.role === "leader" ? { ...member, role: "participant" } : member,
  );
  const role = isLeader ? "leader" : "participant";
  return { ...shift, assignments: [...members, { staffId, role }] };
}

/**
 * Returns the day's shifts with the person on `option` only. Without an option, or if they already
 * hold it, they are on none. A day without that shift gets one, whose id is `newShiftId`.
 */
export function setCell(
  target: CellTarget,
  option: ShiftOption | null,
  newShiftId: string,
): ShiftRead[] {
  const { staffId, date, dayShifts, timeZone } = target;
  const clearedShifts = dayShifts.map((shift) => removeMember(shift, target));
  const matches = option ? findOptionShifts(option, target) : [];
  if (!option || matches.some((shift) => isAssigned(shift, staffId))) return clearedShifts;
  const [match] = matches;
  if (match) {
    return clearedShifts.map((shift) => (shift.id === match.id ? addMember(shift, target) : shift));
  }
  const newShift = {
    id: newShiftId,
    ...buildPeriod(date, option, timeZone),
    location: option.location,
    shiftTypeId: option.shiftTypeId,
    headcount: 1,
    assignments: [],
  };
  return [...clearedShifts, addMember(newShift, target)];
}

/** The edits that turn `before` into `after`, which differ only in their shifts and people. */
export function listShiftEdits(before: ShiftRead[], after: ShiftRead[]): ShiftEdit[] {
  const [beforeById, afterById] = [indexById(before), indexById(after)];
  const edits = after.flatMap((shift) =>
    (beforeById.get(shift.id)?.assignments ?? [])
      .filter(({ staffId }) => !isAssigned(shift, staffId))
      .map(({ staffId }): ShiftEdit => ({
        kind: "shift.unassign",
        payload: { shiftId: shift.id, staffId },
      })),
  );
  const shiftIds = before.filter(({ id }) => !afterById.has(id)).map(({ id }) => id);
  if (shiftIds.length > 0) edits.push({ kind: "shift.delete", payload: { shiftIds } });
  const shifts = after
    .filter(({ id }) => !beforeById.has(id))
    .map(({ assignments: _assignments, ...shift }) => shift);
  if (shifts.length > 0) edits.push({ kind: "shift.create", payload: { shifts } });
  const assignments = after.flatMap(({ id, assignments: members }) => {
    const previousMembers = beforeById.get(id)?.assignments ?? [];
    return members
      .filter(
        ({ staffId, role }) =>
          !previousMembers.some((m) => m.staffId === staffId && m.role === role),
      )
      .map((member) => ({ ...member, shiftId: id }));
  });
  if (assignments.length > 0) edits.push({ kind: "shift.assign", payload: { assignments } });
  return edits;
}

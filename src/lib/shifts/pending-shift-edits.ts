/** Shows unsent edits on top of the week that the server confirmed. */
import type {
  OutboxItem,
  ShiftAssignmentWrite,
  ShiftRead,
  ShiftWeekRead,
} from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import { sortByStart } from "@/lib/shifts/periods";

export type ShiftWeekKey = Pick<ShiftWeekRead, "departmentId" | "weekStart">;
export type ShiftItem = Extract<OutboxItem, { kind: `shift.${string}` }>;

type EditOf<Item> = Item extends ShiftItem
  ? { kind: Item["kind"]; payload: Omit<Item["payload"], keyof ShiftWeekKey> }
  : never;

/** An outbox item before it is addressed to a week. */
export type ShiftEdit = EditOf<ShiftItem>;

export interface ShiftWeek extends ShiftWeekRead {
  isPending?: boolean;
  pendingShiftIds?: string[];
  /** The server's copy is still published, and the user has already agreed to revise it. */
  isRevisionConfirmed?: boolean;
}

export function isShiftItem(item: OutboxItem): item is ShiftItem {
  return item.kind.startsWith("shift.");
}

function addAssignments(shift: ShiftRead, assignments: ShiftAssignmentWrite[]): ShiftRead {
  const additions = assignments.filter(({ shiftId }) => shiftId === shift.id);
  if (additions.length === 0) return shift;
  const rolesByStaffId = new Map(
    [...shift.assignments, ...additions].map(({ staffId, role }) => [staffId, role]),
  );
  const members = Array.from(rolesByStaffId, ([staffId, role]) => ({ staffId, role }));
  return {
    ...shift,
    assignments: [
      ...members.filter(({ role }) => role === "leader"),
      ...members.filter(({ role }) => role !== "leader"),
    ],
  };
}

/** Idempotent, because a live update can confirm an edit before its outbox result arrives. */
export function applyShiftEdit(shifts: ShiftRead[], { kind, payload }: ShiftEdit): ShiftRead[] {
  switch (kind) {
    case "shift.create": {
      const newShifts = payload.shifts.map((shift) => ({
        ...shift,
        shiftTypeId: shift.shiftTypeId ?? null,
        assignments: [],
      }));
      return [...indexById([...newShifts, ...shifts]).values()];
    }
    case "shift.update":
      return shifts.map((shift) => {
        if (shift.id !== payload.shiftId) return shift;
        const { period, location = shift.location, headcount = shift.headcount } = payload;
        return { ...shift, ...period, location, headcount };
      });
    case "shift.delete":
      return shifts.filter(({ id }) => !payload.shiftIds.includes(id));
    case "shift.assign":
      return shifts.map((shift) => addAssignments(shift, payload.assignments));
    case "shift.set_role":
      return shifts.map((shift) => addAssignments(shift, [payload]));
    case "shift.unassign":
      return shifts.map((shift) => {
        if (shift.id !== payload.shiftId) return shift;
        const assignments = shift.assignments.filter(({ staffId }) => staffId !== payload.staffId);
        return { ...shift, assignments };
      });
  }
}

/** A week without pending items keeps its object identity. */
export function applyPendingShiftItems(
  week: ShiftWeekRead,
  items: readonly OutboxItem[],
): ShiftWeek {
  const weekItems = items.filter(isShiftItem).filter(({ recordId }) => recordId === week.id);
  if (weekItems.length === 0) return week;
  const shifts = sortByStart(weekItems.reduce(applyShiftEdit, week.shifts));
  return {
    ...week,
    shifts,
    status: "draft",
    isPending: true,
    pendingShiftIds: shifts.filter((shift) => !week.shifts.includes(shift)).map(({ id }) => id),
    isRevisionConfirmed:
      week.status === "published" && weekItems.some(({ payload }) => payload.isRevisionConfirmed),
  };
}

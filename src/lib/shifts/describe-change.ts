import type { ShiftChange, ShiftRead } from "@/api/generated/api.schemas";
import { isSamePeriod } from "@/lib/shifts/periods";
import { i18n } from "@/locales/i18n";

export interface ChangeLine {
  kind: "added" | "deleted" | "edited";
  text: string;
}

interface ChangeFormatters {
  formatShift: (shift: ShiftRead) => string;
  getStaffName: (staffId: string) => string;
}

export function getChangeKind({ before, after }: ShiftChange): ChangeLine["kind"] {
  if (!before) return "added";
  return after ? "edited" : "deleted";
}

function describeFields({ before, after }: ShiftChange, formatters: ChangeFormatters): string[] {
  if (!before || !after) return [];
  const texts = (["location", "headcount"] as const)
    .filter((field) => before[field] !== after[field])
    .map((field) =>
      i18n.t(`shifts.changes.${field}`, {
        before: before[field] || "—",
        after: after[field] || "—",
      }),
    );
  if (isSamePeriod(before, after)) return texts;
  return [i18n.t("shifts.changes.time", { before: formatters.formatShift(before) }), ...texts];
}

function describeMember(change: ShiftChange, staffId: string, name: string): ChangeLine[] {
  const [before, after] = [change.before, change.after].map((shift) => {
    const role = shift?.assignments.find((member) => member.staffId === staffId)?.role;
    return role && i18n.t(`shifts.roles.${role}`);
  });
  if (!after) return [{ kind: "deleted", text: i18n.t("shifts.changes.left", { name }) }];
  if (!before)
    return [{ kind: "added", text: i18n.t("shifts.changes.joined", { name, role: after }) }];
  if (before === after) return [];
  return [{ kind: "edited", text: i18n.t("shifts.changes.role", { name, before, after }) }];
}

/** What an approver needs to know about one shift that differs from its published copy. */
export function describeChange(change: ShiftChange, formatters: ChangeFormatters): ChangeLine[] {
  const members = [change.before, change.after].flatMap((shift) => shift?.assignments ?? []);
  const staffIds = [...new Set(members.map(({ staffId }) => staffId))];
  return [
    ...describeFields(change, formatters).map((text) => ({ kind: "edited" as const, text })),
    ...staffIds.flatMap((id) => describeMember(change, id, formatters.getStaffName(id))),
  ];
}

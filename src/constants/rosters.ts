import type { LeaveType } from "@/api/generated/api.schemas";
import type { ColorToken } from "@/constants/theme";
import type { ShiftCategory } from "@/lib/shifts/week-grid";

export interface CellColors {
  background: ColorToken;
  text: ColorToken;
}

export const CATEGORY_COLORS: Record<ShiftCategory, CellColors> = {
  day: { background: "neutral-tint", text: "content" },
  evening: { background: "info-tint", text: "info" },
  night: { background: "violet-tint", text: "violet" },
  fullDay: { background: "violet", text: "surface-raised" },
};

export const LEAVE_COLORS: CellColors = { background: "success-tint", text: "success" };
const ABSENCE_COLORS: CellColors = { background: "danger-tint", text: "danger" };
export const EMPTY_COLORS: CellColors = { background: "surface-raised", text: "content-secondary" };

/** `leaveType` is null for an absence. */
export function getTimeOffColors(leaveType: LeaveType | null): CellColors {
  return leaveType && leaveType !== "sick" ? LEAVE_COLORS : ABSENCE_COLORS;
}

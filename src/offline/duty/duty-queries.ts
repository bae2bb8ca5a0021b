import { getDutyBoard, listSharedShifts } from "@/api/generated/api";
import type { ShiftRead } from "@/api/generated/api.schemas";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

export const dutyBoardQuery = defineQuery(["shifts", "duty-board"], () => getDutyBoard());

export function getSharedRosterQuery(
  departmentId: string,
  month: string,
): QueryDefinition<ShiftRead[]> {
  return defineQuery(["shifts", "shared-roster", departmentId, month], () =>
    listSharedShifts({ departmentId, month }),
  );
}

import type { QueryClient } from "@tanstack/react-query";

import {
  getOwnMonth,
  getRoster,
  getRosterSettings,
  getStaffRules,
  listQualificationNames,
} from "@/api/generated/api";
import type {
  OwnMonth,
  RosterKey,
  RosterRead,
  RosterSettingsValues,
  StaffRules,
} from "@/api/generated/api.schemas";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

export const ROSTERS_KEY = ["shifts", "rosters"] as const;
export const OWN_MONTHS_KEY = ["shifts", "own-months"] as const;

export const qualificationNamesQuery = defineQuery(["shifts", "qualification-names"], () =>
  listQualificationNames(),
);

export function getRosterQuery({
  departmentId,
  monthStart,
}: RosterKey): QueryDefinition<RosterRead> {
  return defineQuery([...ROSTERS_KEY, departmentId, monthStart], () =>
    getRoster({ departmentId, monthStart }),
  );
}

export function listCachedRosters(queryClient: QueryClient): RosterRead[] {
  return queryClient
    .getQueriesData<RosterRead>({ queryKey: ROSTERS_KEY })
    .flatMap(([, roster]) => roster ?? []);
}

export function getOwnMonthQuery(monthStart: string): QueryDefinition<OwnMonth> {
  return defineQuery([...OWN_MONTHS_KEY, monthStart], () => getOwnMonth({ monthStart }));
}

export function getRosterSettingsQuery(
  departmentId: string,
): QueryDefinition<RosterSettingsValues> {
  return defineQuery(["shifts", "settings", departmentId], () => getRosterSettings(departmentId));
}

export function getStaffRulesQuery(staffId: string): QueryDefinition<StaffRules> {
  return defineQuery(["shifts", "staff-rules", staffId], () => getStaffRules(staffId));
}

import type { DepartmentRead, TeamRead } from "@/api/generated/api.schemas";
import type { Directory } from "@/lib/directory/directory";

function isOnlyActive(staffId: string, staffIds: string[], { getStaff }: Directory): boolean {
  return (
    staffIds.includes(staffId) && staffIds.every((id) => id === staffId || !getStaff(id)?.isActive)
  );
}

/** The teams that have no active member except `staffId`. */
export function listSoleTeams(staffId: string, directory: Directory): TeamRead[] {
  return directory.teams.filter(({ memberIds }) => isOnlyActive(staffId, memberIds, directory));
}

/** The teams whose active members are all among `leavingIds`. */
export function listEmptiedTeams(leavingIds: string[], { teams, getStaff }: Directory): TeamRead[] {
  const leavingIdSet = new Set(leavingIds);
  return teams.filter(({ memberIds }) => {
    const activeIds = memberIds.filter((id) => getStaff(id)?.isActive);
    return activeIds.length > 0 && activeIds.every((id) => leavingIdSet.has(id));
  });
}

/** The departments that have no active manager except `staffId`. */
export function listSoleDepartments(staffId: string, directory: Directory): DepartmentRead[] {
  return directory.departments.filter(({ managerIds }) =>
    isOnlyActive(staffId, managerIds, directory),
  );
}

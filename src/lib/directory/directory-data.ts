import type {
  DirectoryUpdate,
  DirectoryRead,
  StaffListEntry,
  StaffRead,
  TeamRead,
} from "@/api/generated/api.schemas";
import { indexById, insertSorted } from "@/lib/collections";
import { compareNames } from "@/lib/text";

/** The stored directory. It holds every change up to `version`. */
export interface DirectoryData extends DirectoryRead {
  teams: TeamRead[];
  /** Kept sorted by name, because each comparison is a slow native call in Hermes. */
  staff: StaffRead[];
  /** The versions of the records that are newer than `version`, after a missed update. */
  versionsById: Record<string, number>;
}

function compareStaff(first: StaffRead, second: StaffRead): number {
  return compareNames(first.fullName, second.fullName);
}

/** Moves each membership to its team, which is where updates carry it. */
export function createDirectoryData(
  directory: DirectoryRead,
  entries: StaffListEntry[],
): DirectoryData {
  const teams = directory.teams.map((team): TeamRead => ({ ...team, memberIds: [] }));
  const teamsById = indexById(teams);
  const staff: StaffRead[] = [];
  for (const { teamIds, ...person } of entries) {
    staff.push(person);
    for (const teamId of teamIds) teamsById.get(teamId)?.memberIds.push(person.id);
  }
  return { ...directory, teams, staff: staff.sort(compareStaff), versionsById: {} };
}

/** Applies the records in any order of updates. `version` advances only if none was missed. */
export function applyDirectoryUpdate(data: DirectoryData, update: DirectoryUpdate): DirectoryData {
  if (update.version <= data.version) return data;

  const { facility, departments, teams, staff, deletedIds } = update;
  const records = [...(facility ? [facility] : []), ...departments, ...teams, ...staff];
  const changedIds = new Set(
    [...records.map(({ id }) => id), ...deletedIds].filter(
      (id) => update.version > (data.versionsById[id] ?? 0),
    ),
  );
  const isChanged = ({ id }: { id: string }): boolean => changedIds.has(id);
  const isUnchanged = ({ id }: { id: string }): boolean => !changedIds.has(id);

  const version = update.afterVersion === data.version ? update.version : data.version;
  const recordVersions = [
    ...Object.entries(data.versionsById),
    ...[...changedIds].map((id) => [id, update.version] as const),
  ];
  return {
    version,
    versionsById: Object.fromEntries(recordVersions.filter(([, other]) => other > version)),
    facility: facility && isChanged(facility) ? facility : data.facility,
    departments: [...data.departments.filter(isUnchanged), ...departments.filter(isChanged)],
    teams: [...data.teams.filter(isUnchanged), ...teams.filter(isChanged)],
    staff: insertSorted(data.staff.filter(isUnchanged), staff.filter(isChanged), compareStaff),
  };
}

/** A department's channel holds its active staff and its active managers. */
export function listChannelMemberIds(data: DirectoryData, departmentId: string): string[] {
  const managerIds = data.departments.find(({ id }) => id === departmentId)?.managerIds ?? [];
  return data.staff
    .filter((staff) => staff.departmentId === departmentId || managerIds.includes(staff.id))
    .filter((staff) => staff.isActive)
    .map(({ id }) => id)
    .sort();
}

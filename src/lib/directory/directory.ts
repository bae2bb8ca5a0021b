import type {
  DepartmentRead,
  FacilityRead,
  StaffRead,
  TeamRead,
} from "@/api/generated/api.schemas";
import { indexById } from "@/lib/collections";
import type { DirectoryData } from "@/lib/directory/directory-data";
import { compareNames } from "@/lib/text";

/** The facility as the signed-in person sees it. Lists are sorted by name. */
export interface Directory {
  facility: FacilityRead;
  currentStaff: StaffRead;
  isAdmin: boolean;
  isManagerOrAdmin: boolean;
  isTechnician: boolean;
  /** Includes deactivated and anonymised staff, whom history still names. */
  allStaff: StaffRead[];
  activeStaff: StaffRead[];
  /** Omits archived departments, as the lists derived from it do. `getDepartment` finds all. */
  departments: DepartmentRead[];
  archivedDepartments: DepartmentRead[];
  /** Every department for an admin. */
  managedDepartments: DepartmentRead[];
  /** The managed departments and one's own. */
  visibleDepartments: DepartmentRead[];
  /** One's own department and those that list the person as a manager. */
  offlineDepartmentIds: string[];
  /** Omits archived teams. `getTeam` finds all. */
  teams: TeamRead[];
  archivedTeams: TeamRead[];
  ownTeamIds: string[];
  getStaff: (staffId: string | null | undefined) => StaffRead | undefined;
  getDepartment: (departmentId: string | null | undefined) => DepartmentRead | undefined;
  getTeam: (teamId: string | null | undefined) => TeamRead | undefined;
  isManagerOf: (departmentId: string | null | undefined) => boolean;
}

function sortByName<T extends { name: string }>(records: T[]): T[] {
  return [...records].sort((first, second) => compareNames(first.name, second.name));
}

function createLookup<T extends { id: string }>(
  records: T[],
): (id: string | null | undefined) => T | undefined {
  const recordsById = indexById(records);
  return (id) => (id ? recordsById.get(id) : undefined);
}

export function buildDirectory(data: DirectoryData, staffId: string): Directory {
  const getStaff = createLookup(data.staff);
  const currentStaff = getStaff(staffId);
  if (!currentStaff) throw new Error(`directory has no staff record for staffId ${staffId}`);

  const isAdmin = currentStaff.roles.includes("admin");
  const departments = sortByName(data.departments.filter(({ isArchived }) => !isArchived));
  const teams = sortByName(data.teams.filter(({ isArchived }) => !isArchived));
  const managedDepartments = departments.filter(
    ({ managerIds }) => isAdmin || managerIds.includes(staffId),
  );
  const offlineDepartments = departments.filter(
    ({ id, managerIds }) => id === currentStaff.departmentId || managerIds.includes(staffId),
  );

  return {
    facility: data.facility,
    currentStaff,
    isAdmin,
    isManagerOrAdmin: isAdmin || managedDepartments.length > 0,
    isTechnician: currentStaff.roles.includes("technician"),
    allStaff: data.staff,
    activeStaff: data.staff.filter((staff) => staff.isActive),
    departments,
    archivedDepartments: sortByName(data.departments.filter(({ isArchived }) => isArchived)),
    managedDepartments,
    visibleDepartments: isAdmin ? departments : offlineDepartments,
    offlineDepartmentIds: offlineDepartments.map(({ id }) => id),
    teams,
    archivedTeams: sortByName(data.teams.filter(({ isArchived }) => isArchived)),
    ownTeamIds: teams.filter((team) => team.memberIds.includes(staffId)).map(({ id }) => id),
    getStaff,
    getDepartment: createLookup(data.departments),
    getTeam: createLookup(data.teams),
    isManagerOf: (departmentId) =>
      isAdmin || managedDepartments.some(({ id }) => id === departmentId),
  };
}

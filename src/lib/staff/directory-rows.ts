import type { Role, StaffRead } from "@/api/generated/api.schemas";
import { groupBy } from "@/lib/collections";
import type { Directory } from "@/lib/directory/directory";
import { getStaffStatus, type StaffStatus } from "@/lib/staff/staff-rules";
import { normalizeSearchText } from "@/lib/text";

export interface StaffFilter {
  /** Undefined matches every department; null matches staff without one. */
  departmentId?: string | null;
  role?: Role;
  /** "active" includes invited staff, who can already be given work. */
  status: StaffStatus;
}

export interface SearchEntry {
  staff: StaffRead;
  searchText: string;
}

export type DirectoryRow =
  | { kind: "department"; id: string; departmentId: string | null; staffCount: number }
  | { kind: "staff"; id: string; staff: StaffRead; isFirst: boolean; isLast: boolean };

/** Normalising is the costly part of a search, so it is done once and not on each keystroke. */
export function buildSearchIndex({ allStaff, getDepartment }: Directory): SearchEntry[] {
  return allStaff
    .filter((staff) => !staff.isAnonymized)
    .map((staff) => ({
      staff,
      searchText: normalizeSearchText(
        [staff.fullName, staff.title, getDepartment(staff.departmentId)?.name].join(" "),
      ),
    }));
}

function matchesFilter(staff: StaffRead, { departmentId, role, status }: StaffFilter): boolean {
  return (
    (status === "active" ? staff.isActive : getStaffStatus(staff) === status) &&
    (departmentId === undefined || staff.departmentId === departmentId) &&
    (role === undefined || staff.roles.includes(role))
  );
}

/** Every word of `search` must occur in the name, title or department, in any order. */
export function searchStaff(
  index: SearchEntry[],
  filter: StaffFilter,
  search: string,
): StaffRead[] {
  const terms = normalizeSearchText(search).split(/\s+/);
  return index
    .filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
    .map(({ staff }) => staff)
    .filter((staff) => matchesFilter(staff, filter));
}

/** Groups `staffList`: the user's department first, the others by name, then no department. */
export function buildDirectoryRows(
  staffList: StaffRead[],
  { departments, archivedDepartments, currentStaff }: Directory,
): DirectoryRow[] {
  const staffByDepartment = groupBy(staffList, (staff) => staff.departmentId);
  const ownIds = currentStaff.departmentId === null ? [] : [currentStaff.departmentId];
  const sortedIds = [...departments, ...archivedDepartments].map(({ id }) => id);
  const departmentIds = new Set([...ownIds, ...sortedIds, null]);

  return [...departmentIds].flatMap((departmentId): DirectoryRow[] => {
    const members = staffByDepartment.get(departmentId);
    if (!members) return [];
    return [
      {
        kind: "department",
        id: `department-${departmentId}`,
        departmentId,
        staffCount: members.length,
      },
      ...members.map((staff, index) => ({
        kind: "staff" as const,
        id: staff.id,
        staff,
        isFirst: index === 0,
        isLast: index === members.length - 1,
      })),
    ];
  });
}

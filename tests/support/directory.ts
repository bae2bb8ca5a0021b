import type { DirectoryUpdate, DirectoryRead, StaffRead } from "@/api/generated/api.schemas";
import { buildDirectory } from "@/lib/directory/directory";
import { createDirectoryData } from "@/lib/directory/directory-data";

export function buildStaff(id: string, overrides: Partial<StaffRead> = {}): StaffRead {
  return {
    id,
    fullName: id,
    departmentId: "department",
    title: "",
    roles: ["staff"],
    isActive: true,
    isAnonymized: false,
    photoFileId: null,
    joinedAt: "2026-01-01T00:00:00Z",
    ...overrides,
  };
}

const STAFF = [
  buildStaff("admin", { fullName: "Ayşe Yıldırım", roles: ["admin"], departmentId: null }),
  buildStaff("manager", { fullName: "Elif Kaya", roles: ["manager"] }),
  buildStaff("nurse", { fullName: "Zeynep Aydın" }),
  buildStaff("colleague", { fullName: "Mert Demir" }),
  buildStaff("technician", { fullName: "Okan Koç", roles: ["technician"], departmentId: null }),
].map((staff) => ({ ...staff, teamIds: staff.id === "nurse" ? ["team"] : [] }));

const DIRECTORY_RESPONSE: DirectoryRead = {
  facility: {
    id: "facility",
    name: "Liman Hospital",
    timeZone: "Europe/Istanbul",
    currency: "TRY",
    leaveCounting: "calendar_days",
    minRestHours: 11,
    weeklyHours: 45,
    employmentType: "worker",
    erasureCount: 0,
  },
  departments: [
    {
      id: "department",
      name: "Intensive Care",
      isArchived: false,
      isMaintenance: false,
      managerIds: ["manager"],
    },
    {
      id: "other-department",
      name: "Radiology",
      isArchived: false,
      isMaintenance: false,
      managerIds: [],
    },
  ],
  version: 1,
  teams: [{ id: "team", departmentId: "department", name: "Day team", isArchived: false }],
};

export const DIRECTORY_DATA = createDirectoryData(DIRECTORY_RESPONSE, STAFF);

/** By default, the update that follows DIRECTORY_DATA. */
export function buildDirectoryUpdate(overrides: Partial<DirectoryUpdate> = {}): DirectoryUpdate {
  return {
    afterVersion: 1,
    version: 2,
    facility: null,
    departments: [],
    teams: [],
    staff: [],
    deletedIds: [],
    ...overrides,
  };
}

/** For mockApi: what the app needs before it shows any screen. */
export const DIRECTORY_ROUTES = {
  "GET /organization": () => DIRECTORY_RESPONSE,
  "GET /organization/changes": () => buildDirectoryUpdate({ version: 1 }),
  "GET /staff": () => ({ items: STAFF, nextCursor: null }),
};

export function buildTestDirectory(staffId: string) {
  return buildDirectory(DIRECTORY_DATA, staffId);
}

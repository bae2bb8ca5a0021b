import type { OrganizationRead, StaffRead } from "@/api/generated/api.schemas";
import { buildDirectory } from "@/lib/directory";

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
];

const ORGANIZATION: OrganizationRead = {
  facility: {
    id: "facility",
    name: "Liman Hospital",
    timeZone: "Europe/Istanbul",
    currency: "TRY",
    leaveCounting: "calendar_days",
    minRestHours: 11,
    weeklyHours: 45,
  },
  departments: [
    { id: "department", name: "Intensive Care", managerIds: ["manager"] },
    { id: "other-department", name: "Radiology", managerIds: [] },
  ],
  staffChecksum: "initial",
  teams: [{ id: "team", departmentId: "department", name: "Day team", memberIds: ["nurse"] }],
};

export const ORGANIZATION_AFTER_STAFF_CHANGE = { ...ORGANIZATION, staffChecksum: "changed" };

/** For mockApi: what the app needs before it shows any screen. */
export const DIRECTORY_ROUTES = {
  "GET /organization": () => ORGANIZATION,
  "GET /staff": () => ({ items: STAFF, nextCursor: null }),
};

export function buildTestDirectory(staffId: string) {
  return buildDirectory({ ...ORGANIZATION, staff: STAFF }, staffId);
}

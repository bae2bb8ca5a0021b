import type { StaffRead } from "@/api/generated/api.schemas";
import { buildDirectory } from "@/lib/directory/directory";
import { createDirectoryData } from "@/lib/directory/directory-data";

import { buildTestDirectory } from "./directory";

const { facility } = buildTestDirectory("nurse");

/** The directory as `viewer` sees it. The staff id "manager" manages Intensive Care. */
export function buildStaffDirectory(viewer: StaffRead, ...otherStaff: StaffRead[]) {
  const departments = [
    {
      id: "department",
      name: "Yoğun Bakım",
      isArchived: false,
      isMaintenance: false,
      managerIds: ["manager"],
    },
    { id: "paediatrics", name: "Çocuk", isArchived: false, isMaintenance: false, managerIds: [] },
    { id: "dialysis", name: "Diyaliz", isArchived: false, isMaintenance: false, managerIds: [] },
  ];
  const staff = [viewer, ...otherStaff].map((person) => ({ ...person, teamIds: [] }));
  return buildDirectory(
    createDirectoryData({ facility, departments, teams: [], version: 1 }, staff),
    viewer.id,
  );
}

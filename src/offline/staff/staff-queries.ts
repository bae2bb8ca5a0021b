import { getStaffOpenWork, getStaffProfile } from "@/api/generated/api";
import type { StaffOpenWork, StaffProfile } from "@/api/generated/api.schemas";
import { defineQuery, type QueryDefinition } from "@/offline/queries";

export function getProfileQuery(staffId: string): QueryDefinition<StaffProfile> {
  return defineQuery(["staff", "profile", staffId], () => getStaffProfile(staffId));
}

export function getOpenWorkQuery(staffId: string): QueryDefinition<StaffOpenWork> {
  return defineQuery(["staff", "open-work", staffId], () => getStaffOpenWork(staffId));
}

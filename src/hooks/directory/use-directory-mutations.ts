import {
  createDepartment,
  createTeam,
  inviteStaff,
  updateDepartment,
  updateFacility,
  updateTeam,
} from "@/api/generated/api";
import type {
  DepartmentRead,
  DepartmentWrite,
  FacilityRead,
  FacilityUpdate,
  StaffInvite,
  StaffRead,
  TeamRead,
  TeamUpdate,
} from "@/api/generated/api.schemas";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useSettingsStore } from "@/stores/settings-store";

export function useSaveFacility(): (values: FacilityUpdate) => Promise<FacilityRead> {
  return useServerMutation((values: FacilityUpdate) => updateFacility(values), ["directory"]);
}

export function useSaveDepartment(
  departmentId?: string,
): (values: DepartmentWrite) => Promise<DepartmentRead> {
  return useServerMutation(
    (values: DepartmentWrite) =>
      departmentId ? updateDepartment(departmentId, values) : createDepartment(values),
    ["directory"],
  );
}

export function useSaveTeam(
  departmentId: string,
  teamId?: string,
): (values: TeamUpdate) => Promise<TeamRead> {
  return useServerMutation(
    (values: TeamUpdate) =>
      teamId ? updateTeam(teamId, values) : createTeam({ ...values, departmentId }),
    ["directory"],
  );
}

export type InviteValues = Omit<StaffInvite, "language">;

/** The invite is written in the admin's language; the person chooses their own at sign-in. */
export function useInviteStaff(): (values: InviteValues) => Promise<StaffRead> {
  const language = useSettingsStore((state) => state.language);
  return useServerMutation(
    (values: InviteValues) => inviteStaff({ ...values, language }),
    ["directory"],
  );
}

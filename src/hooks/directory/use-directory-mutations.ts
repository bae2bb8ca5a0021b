import { randomUUID } from "expo-crypto";
import { useState } from "react";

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

function hasSameIds(ids: string[], otherIds: string[]): boolean {
  return ids.length === otherIds.length && ids.every((id) => otherIds.includes(id));
}

/** A repeated creation returns its first result, so values that were edited since are saved too. */
export function useSaveDepartment(
  departmentId?: string,
): (values: DepartmentWrite) => Promise<DepartmentRead> {
  const [id] = useState(randomUUID);
  return useServerMutation(
    async (values: DepartmentWrite) => {
      if (departmentId) return updateDepartment(departmentId, values);
      const created = await createDepartment({ ...values, id });
      const isCurrent =
        created.name === values.name &&
        created.isMaintenance === Boolean(values.isMaintenance) &&
        hasSameIds(created.managerIds, values.managerIds);
      return isCurrent ? created : updateDepartment(id, values);
    },
    ["directory"],
  );
}

export function useSaveTeam(
  departmentId: string,
  teamId?: string,
): (values: TeamUpdate) => Promise<TeamRead> {
  const [id] = useState(randomUUID);
  return useServerMutation(
    async (values: TeamUpdate) => {
      if (teamId) return updateTeam(teamId, values);
      const created = await createTeam({ ...values, id, departmentId });
      const isCurrent =
        created.name === values.name && hasSameIds(created.memberIds, values.memberIds);
      return isCurrent ? created : updateTeam(id, values);
    },
    ["directory"],
  );
}

export type InviteValues = Omit<StaffInvite, "language">;

/** The invite is written in the admin's language; the person chooses their own at sign-in. */
export function useInviteStaff(): (values: InviteValues) => Promise<StaffRead> {
  const language = useSettingsStore((state) => state.language);
  const [id] = useState(randomUUID);
  return useServerMutation(
    (values: InviteValues) => inviteStaff({ ...values, id, language }),
    ["directory"],
  );
}

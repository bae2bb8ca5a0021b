import { useTranslation } from "react-i18next";

import {
  deactivateStaff,
  reactivateStaff,
  resendStaffInvite,
  updateStaff,
  updateStaffPhoto,
  updateStaffRoles,
} from "@/api/generated/api";
import type {
  StaffProfile,
  StaffRead,
  StaffRolesUpdate,
  StaffUpdate,
} from "@/api/generated/api.schemas";
import { showToast } from "@/components/ui/toast";
import { useShowInviteResult } from "@/hooks/invites/use-invites";
import { type Action, useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";

export function useUpdateStaff(staffId: string): (changes: StaffUpdate) => Promise<StaffProfile> {
  return useServerMutation(
    (changes: StaffUpdate) => updateStaff(staffId, changes),
    ["directory", "staff", "leave"],
  );
}

export function useUpdateRoles(staffId: string): (values: StaffRolesUpdate) => Promise<StaffRead> {
  return useServerMutation(
    (values: StaffRolesUpdate) => updateStaffRoles(staffId, values),
    ["directory"],
  );
}

export function useUpdatePhoto(staffId: string): (fileId: string | null) => Promise<StaffRead> {
  return useServerMutation(
    (fileId: string | null) => updateStaffPhoto(staffId, { fileId }),
    ["directory"],
  );
}

export function useResendInvite(staffId: string): Action<[]> {
  const showInviteResult = useShowInviteResult();
  return useAction(async () => {
    await resendStaffInvite(staffId);
    await showInviteResult(staffId);
  });
}

export function useSetStaffActive({ id, fullName }: StaffRead): Action<[isActive: boolean]> {
  const { t } = useTranslation();
  const saveActiveFlag = useServerMutation(
    (isActive: boolean) => (isActive ? reactivateStaff(id) : deactivateStaff(id)),
    ["directory"],
  );
  return useAction(async (isActive) => {
    await saveActiveFlag(isActive);
    showToast({
      message: t(isActive ? "staff.reactivated" : "staff.deactivation.done", { name: fullName }),
    });
  });
}

/** Options for the select fields that several domains share. */
import { useTranslation } from "react-i18next";

import {
  type DepartmentRead,
  LeaveCounting,
  Role,
  type StaffRead,
} from "@/api/generated/api.schemas";
import { Avatar } from "@/components/ui/avatar";
import type { SelectOption } from "@/components/ui/option-sheet";
import { ROLE_STYLES } from "@/constants/staff";
import { describeStaffPosition } from "@/lib/staff/staff-name";
import { useDirectory } from "@/providers/directory-provider";

export function buildNameOptions(records: { id: string; name: string }[]): SelectOption<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

/** Every department, then null for "no department". */
export function useOptionalDepartmentOptions(): SelectOption<string | null>[] {
  const { t } = useTranslation();
  const { departments } = useDirectory();
  return [...buildNameOptions(departments), { value: null, label: t("directory.noDepartment") }];
}

/** Undefined for "all departments", then each of `departments`. */
export function useDepartmentFilterOptions(
  departments: DepartmentRead[],
): SelectOption<string | undefined>[] {
  const { t } = useTranslation();
  return [
    { value: undefined, label: t("common.allDepartments") },
    ...buildNameOptions(departments),
  ];
}

/** For reports on the past. An archived department has no managers, so only admins get options. */
export function useArchivedDepartmentOptions(): SelectOption<string>[] {
  const { t } = useTranslation();
  const { archivedDepartments, isAdmin } = useDirectory();
  const description = t("directory.archive.status");
  if (!isAdmin) return [];
  return buildNameOptions(archivedDepartments).map((option) => ({ ...option, description }));
}

export function useStaffOptions(staffList: StaffRead[]): SelectOption<string>[] {
  const directory = useDirectory();
  return staffList.map(({ id, fullName }) => ({
    value: id,
    label: fullName,
    description: describeStaffPosition(directory, id),
    leading: <Avatar staffId={id} />,
  }));
}

export function useRoleOptions(): SelectOption<Role>[] {
  const { t } = useTranslation();
  return Object.values(Role).map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    description: t(`directory.roleDescriptions.${role}`),
    ...ROLE_STYLES[role],
  }));
}

export function useLeaveCountingOptions(): SelectOption<LeaveCounting>[] {
  const { t } = useTranslation();
  return Object.values(LeaveCounting).map((value) => ({
    value,
    label: t(`directory.leaveCounting.${value}.label`),
    description: t(`directory.leaveCounting.${value}.description`),
  }));
}

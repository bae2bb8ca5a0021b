import type { TFunction } from "i18next";

import type { Directory } from "@/lib/directory/directory";
import { joinDetails } from "@/lib/text";
import { i18n } from "@/locales/i18n";

/** History stores ids. An anonymised person has no name and gets a neutral label. */
export function getStaffName(
  { getStaff }: Pick<Directory, "getStaff">,
  staffId: string | null | undefined,
  t: TFunction = i18n.t,
): string {
  return getStaff(staffId)?.fullName || t("common.formerStaff");
}

/** "Nurse · Intensive Care". */
export function describeStaffPosition(
  { getStaff, getDepartment }: Directory,
  staffId: string | null | undefined,
): string {
  const staff = getStaff(staffId);
  return joinDetails(staff?.title, getDepartment(staff?.departmentId)?.name);
}

import type { TFunction } from "i18next";

import type { Directory } from "@/lib/directory";
import { i18n } from "@/locales/i18n";

/** History stores ids. An anonymised person has no name and gets a neutral label. */
export function getStaffName(
  { getStaff }: Pick<Directory, "getStaff">,
  staffId: string | null | undefined,
  t: TFunction = i18n.t,
): string {
  return getStaff(staffId)?.fullName || t("common.formerStaff");
}

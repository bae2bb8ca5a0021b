import { useTranslation } from "react-i18next";

import { useDirectory } from "@/providers/directory-provider";

/** History stores ids. An anonymised person has no name and gets a neutral label. */
export function useStaffName(): (staffId: string | null | undefined) => string {
  const { t } = useTranslation();
  const { getStaff } = useDirectory();
  return (staffId) => getStaff(staffId)?.fullName || t("common.formerStaff");
}

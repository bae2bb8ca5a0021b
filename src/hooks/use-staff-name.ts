import { useTranslation } from "react-i18next";

import { getStaffName } from "@/lib/staff/staff-name";
import { useDirectory } from "@/providers/directory-provider";

export function useStaffName(): (staffId: string | null | undefined) => string {
  const { t } = useTranslation();
  const directory = useDirectory();
  return (staffId) => getStaffName(directory, staffId, t);
}

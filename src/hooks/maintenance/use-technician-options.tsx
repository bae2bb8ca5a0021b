import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import type { SelectOption } from "@/components/ui/option-sheet";
import { useStaffOptions } from "@/hooks/directory/use-options";
import { listActiveTechnicians } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

/** The active technicians, then null for "no technician". */
export function useTechnicianOptions(): SelectOption<string | null>[] {
  const { t } = useTranslation();
  return [
    ...useStaffOptions(listActiveTechnicians(useDirectory())),
    { value: null, label: t("maintenance.noTechnician"), leading: <Avatar staffId={null} /> },
  ];
}

import { useTranslation } from "react-i18next";

import { createMonthShifts } from "@/api/generated/api";
import { showToast } from "@/components/ui/toast";
import { useWeeksWrite } from "@/hooks/shifts/use-weeks-write";
import { type Action, useAction } from "@/hooks/use-action";
import type { RosterMonth } from "@/lib/rosters/month";

export function useCreateMonthShifts({ departmentId, monthStart, weeks }: RosterMonth): Action<[]> {
  const { t } = useTranslation();
  const writeWeeks = useWeeksWrite(weeks);
  return useAction(async () => {
    const changedWeeks = await writeWeeks(() => createMonthShifts({ departmentId, monthStart }));
    if (changedWeeks.length === 0) showToast({ message: t("rosters.month.nothingCreated") });
  });
}

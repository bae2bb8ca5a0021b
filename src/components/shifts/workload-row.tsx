import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PersonRow } from "@/components/ui/person-row";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import type { Workload } from "@/lib/shifts/schedule";
import { joinDetails } from "@/lib/text";

export function WorkloadRow({ workload }: { workload: Workload }): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useShiftFormatters();
  const { staffId, hours, nightCount, weekendCount } = workload;

  return (
    <PersonRow
      staffId={staffId}
      description={joinDetails(
        t("shifts.workload.nights", { count: nightCount }),
        t("shifts.workload.weekends", { count: weekendCount }),
      )}
      trailing={<Text variant="section">{formatHours(hours)}</Text>}
    />
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PersonRow } from "@/components/ui/person-row";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import type { Workload } from "@/lib/shifts/schedule";
import { joinDetails } from "@/lib/text";

interface WorkloadRowProps {
  workload: Workload;
  /** Shown before the counts of nights and weekends. */
  detail?: string;
  isPadded?: boolean;
}

export function WorkloadRow({ workload, detail, isPadded }: WorkloadRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useShiftFormatters();
  const { staffId, hours, weeklyHours, nightCount, weekendCount } = workload;
  const isOverLimit = hours > weeklyHours;

  return (
    <PersonRow
      isPadded={isPadded}
      staffId={staffId}
      description={joinDetails(
        detail,
        t("shifts.workload.nights", { count: nightCount }),
        t("shifts.workload.weekends", { count: weekendCount }),
      )}
      trailing={
        <View className="items-end">
          <Text variant="section" color={isOverLimit ? "warning" : "content"}>
            {formatHours(hours)}
          </Text>
          <Text
            variant="small"
            weight="medium"
            color={isOverLimit ? "warning" : "content-secondary"}
          >
            {isOverLimit
              ? t("shifts.workload.excess", { hours: formatHours(hours - weeklyHours) })
              : t("shifts.workload.limit", { hours: formatHours(weeklyHours) })}
          </Text>
        </View>
      }
    />
  );
}

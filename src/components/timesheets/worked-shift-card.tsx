import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { WorkedHoursRead, WorkedShiftRead } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { getDurationHours } from "@/lib/shifts/periods";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface WorkedShiftCardProps {
  shift: WorkedShiftRead;
  /** The shift's own, from the oldest. */
  corrections: WorkedHoursRead[];
  showsDepartment: boolean;
  onCorrect?: () => void;
}

export function WorkedShiftCard({
  shift,
  corrections,
  showsDepartment,
  onCorrect,
}: WorkedShiftCardProps): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const { formatShiftDay, formatTimeRange, formatHours } = useShiftFormatters();
  const getStaffName = useStaffName();

  function describeTimes(period: WorkedShiftRead | WorkedHoursRead): string {
    return getDurationHours(period) > 0 ? formatTimeRange(period) : t("timesheets.hours.notWorked");
  }

  return (
    <Card testID="worked-shift" isPadded={false} onPress={onCorrect}>
      <ListRow
        title={formatShiftDay(shift)}
        description={joinDetails(
          describeTimes(shift),
          showsDepartment && getDepartment(shift.departmentId)?.name,
        )}
        value={shift.isCounted ? formatHours(getDurationHours(shift)) : undefined}
        chips={!shift.isCounted && <Chip label={t("timesheets.hours.notCounted")} />}
        trailing={onCorrect && <Icon name="edit" size={18} color="content-secondary" />}
      />
      {shift.isCorrected && (
        <View className="items-start gap-1 px-4 pb-3">
          <Chip tone="warning" label={t("timesheets.hours.corrected")} />
          {corrections.map((correction) => (
            <Text key={correction.id} variant="caption" color="content-secondary">
              {joinDetails(
                getStaffName(correction.recordedBy),
                corrections.length > 1 && describeTimes(correction),
                correction.reason,
              )}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

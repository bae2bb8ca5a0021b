import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MonthHoursRead, TimesheetRowRead } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { PersonRow } from "@/components/ui/person-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";

/** Excess hours, or else the hours that are missing, above the share that was worked. */
function MonthBalance({ monthHours }: { monthHours: MonthHoursRead }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { required, worked, excess } = monthHours;
  if (excess > 0) {
    return (
      <Chip tone="warning" label={t("timesheets.excess", { hours: formatNumber(excess, 2) })} />
    );
  }
  return (
    <View className="min-w-16 gap-1.5">
      <Text variant="small" color="content-secondary" className="text-right">
        {worked < required
          ? t("timesheets.shortfall", { hours: formatNumber(required - worked, 2) })
          : t("timesheets.fulfilled")}
      </Text>
      <ProgressBar ratio={required > 0 ? worked / required : 1} />
    </View>
  );
}

interface TimesheetRowProps {
  row: TimesheetRowRead;
  monthStart: string;
}

export function TimesheetRow({ row, monthStart }: TimesheetRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { staffId, hours, monthHours } = row;

  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate("StaffHours", { staffId, monthStart })}
    >
      <PersonRow
        staffId={staffId}
        description={
          monthHours
            ? t("timesheets.workedOfRequired", {
                worked: formatNumber(monthHours.worked, 2),
                required: formatNumber(monthHours.required, 2),
              })
            : t("timesheets.guestHours", { hours: formatNumber(hours, 2) })
        }
        trailing={monthHours && <MonthBalance monthHours={monthHours} />}
      />
    </Card>
  );
}

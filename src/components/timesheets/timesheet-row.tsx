import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TimesheetRowRead } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { PersonRow } from "@/components/ui/person-row";
import { useFormatters } from "@/hooks/use-formatters";

interface TimesheetRowProps {
  row: TimesheetRowRead;
  monthStart: string;
}

export function TimesheetRow({ row, monthStart }: TimesheetRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { staffId, hours, monthHours } = row;
  const excess = monthHours?.excess ?? 0;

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
        trailing={
          excess > 0 && (
            <Chip
              tone="warning"
              label={t("timesheets.excess", { hours: formatNumber(excess, 2) })}
            />
          )
        }
      />
    </Card>
  );
}

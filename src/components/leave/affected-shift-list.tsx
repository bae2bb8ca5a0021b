import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveAffectedShift } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function AffectedShiftList({ shifts }: { shifts: LeaveAffectedShift[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDepartment } = useDirectory();
  const { formatShift } = useShiftFormatters();

  if (shifts.length === 0)
    return <Banner tone="success" icon="checkCircle" message={t("leave.impact.noShifts")} />;
  return (
    <>
      <Card isPadded={false}>
        {shifts.map(({ startAt, endAt, departmentId, weekId, role }) => (
          <ListRow
            key={`${startAt}/${endAt}`}
            icon={role === "leader" ? "star" : "calendar"}
            tone="warning"
            title={formatShift({ startAt, endAt })}
            description={joinDetails(
              getDepartment(departmentId)?.name ?? t("leave.impact.otherDepartment"),
              role && t(`shifts.roles.${role}`),
            )}
            onPress={weekId ? () => navigation.navigate("ShiftWeek", { weekId }) : undefined}
          />
        ))}
      </Card>
      <Text variant="caption" color="content-secondary">
        {t("leave.impact.shiftsHint")}
      </Text>
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftWeekCopyResult } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { PersonRow } from "@/components/ui/person-row";
import { SectionHeader } from "@/components/ui/section-header";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { joinDetails } from "@/lib/text";

export function CopyResultSheet({
  result: { week, createdShiftCount, createdAssignmentCount, skippedAssignments },
  ...visibility
}: SheetVisibility & { result: ShiftWeekCopyResult }): ReactElement {
  const { t } = useTranslation();
  const { formatShift } = useShiftFormatters();
  const counts = joinDetails(
    createdShiftCount > 0 && t("shifts.shiftCount", { count: createdShiftCount }),
    createdAssignmentCount > 0 && t("shifts.assignmentCount", { count: createdAssignmentCount }),
  );

  return (
    <Sheet
      {...visibility}
      title={t("shifts.copy.resultTitle")}
      subtitle={counts ? t("shifts.copy.added", { counts }) : t("shifts.copy.nothingAdded")}
    >
      {skippedAssignments.length > 0 && (
        <View>
          <SectionHeader title={t("shifts.copy.skipped")} />
          {skippedAssignments.map(({ shiftId, staffId, reason }) => {
            const shift = week.shifts.find(({ id }) => id === shiftId);
            return (
              <PersonRow
                key={shiftId + staffId}
                isPadded={false}
                staffId={staffId}
                description={shift && formatShift(shift)}
                chips={<Chip tone="warning" label={t(`shifts.copy.reasons.${reason}`)} />}
              />
            );
          })}
        </View>
      )}
      <Button label={t("common.done")} onPress={visibility.onClose} />
    </Sheet>
  );
}

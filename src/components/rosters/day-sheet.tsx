import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftRead } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import type { ShiftCoverage } from "@/lib/rosters/grid";

interface DaySheetProps extends SheetVisibility {
  date: string;
  coverage: ShiftCoverage[];
  onPressShift: (shift: ShiftRead) => void;
}

export function CoverageChips({
  openCount,
  missingQualifications,
}: Omit<ShiftCoverage, "shift">): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="max-w-full flex-row flex-wrap gap-1">
      {openCount > 0 && (
        <Chip tone="warning" label={t("autofill.vacancies", { count: openCount })} />
      )}
      {missingQualifications.map(({ name, count }) => (
        <Chip
          key={name}
          tone="warning"
          icon="badge"
          label={t("rosters.grid.missing", { name, count })}
        />
      ))}
    </View>
  );
}

export function DaySheet({
  date,
  coverage,
  onPressShift,
  ...visibility
}: DaySheetProps): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const { formatLongDay } = useFormatters();
  const { formatTimeRange } = useShiftFormatters();

  return (
    <Sheet {...visibility} title={formatLongDay(date)}>
      <View>
        {coverage.length === 0 && <Banner tone="neutral" message={t("rosters.noShift")} />}
        {coverage.map(({ shift, ...shortage }) => (
          <ListRow
            key={shift.id}
            isPadded={false}
            title={formatTimeRange(shift)}
            description={
              shift.assignments.map(({ staffId }) => getStaffName(staffId)).join(", ") ||
              shift.location
            }
            chips={<CoverageChips {...shortage} />}
            onPress={() => {
              visibility.onClose();
              onPressShift(shift);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

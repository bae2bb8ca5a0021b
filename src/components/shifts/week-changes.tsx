import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftChange, ShiftRead } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { SHIFT_CHANGE_STYLES } from "@/constants/shifts";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { describeChange, getChangeKind } from "@/lib/shifts/describe-change";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";

function ChangeCard({ change, shift }: { change: ShiftChange; shift: ShiftRead }): ReactElement {
  const { t } = useTranslation();
  const { formatShift } = useShiftFormatters();
  const getStaffName = useStaffName();
  const changeKind = getChangeKind(change);

  return (
    <Card testID="shift-change" className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text variant="strong" className="flex-1">
          {formatShift(shift)}
        </Text>
        <Chip
          label={t(`shifts.changes.kinds.${changeKind}`)}
          tone={SHIFT_CHANGE_STYLES[changeKind].tone}
        />
      </View>
      {describeChange(change, { formatShift, getStaffName }).map(({ kind, text }, index) => {
        const { icon, tone } = SHIFT_CHANGE_STYLES[kind];
        return (
          <View key={index} className="flex-row items-center gap-2">
            <Icon name={icon} color={tone} size={16} />
            <Text variant="caption" className="flex-1">
              {text}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

export function WeekChanges({ weeks }: { weeks: ShiftWeek[] }): ReactElement {
  const { t } = useTranslation();
  const changes = weeks.flatMap((week) => week.changes);
  const isPending = weeks.some((week) => week.isPending);
  return (
    <>
      <SectionHeader title={t("shifts.changes.title")} />
      {(isPending || changes.length === 0) && (
        <Banner
          tone="neutral"
          message={t(isPending ? "shifts.changes.pending" : "shifts.changes.none")}
        />
      )}
      {changes.map((change) => {
        const shift = change.after ?? change.before;
        return shift && <ChangeCard key={shift.id} change={change} shift={shift} />;
      })}
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftChangeKind } from "@/api/generated/api.schemas";
import { CoverStatusChip } from "@/components/cover/cover-status-chip";
import { DayLabel } from "@/components/shifts/day-label";
import { ChangeChip, ConflictChip, RoleChip } from "@/components/shifts/shift-chips";
import { AvatarStack } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import type { OwnShift } from "@/hooks/shifts/use-own-shifts";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useToday } from "@/hooks/use-now";
import { getLocalDate } from "@/lib/dates/time-zone";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function OwnShiftCard({
  shift,
  changeKind,
  onPress,
}: {
  shift: OwnShift;
  changeKind?: ShiftChangeKind;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { facility, currentStaff, getDepartment } = useDirectory();
  const { formatTimeRange } = useShiftFormatters();
  const date = getLocalDate(shift.startAt, facility.timeZone);
  const isCurrent = date === useToday() || shift.isInProgress;

  return (
    <Card testID="own-shift-card" className="gap-2.5" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <View
          className={`min-w-12 rounded-tile p-1.5 ${isCurrent ? "bg-brand" : "bg-surface-inset"}`}
        >
          <DayLabel date={date} color={isCurrent ? "on-brand" : "content"} />
        </View>
        <View className="flex-1">
          <Text variant="section">{formatTimeRange(shift)}</Text>
          <Text variant="caption" color="content-secondary" numberOfLines={2}>
            {joinDetails(getDepartment(shift.departmentId)?.name, shift.location)}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-2">
          <RoleChip role={shift.role} />
          {changeKind && <ChangeChip kind={changeKind} />}
          {shift.isInProgress && <Chip tone="success" label={t("shifts.own.inProgress")} />}
          {shift.isBeingRevised && <Chip tone="info" label={t("shifts.own.beingRevised")} />}
          {shift.isOnLeave && <ConflictChip kind="leave" />}
          <CoverStatusChip shiftId={shift.id} staffId={currentStaff.id} />
        </View>
        <AvatarStack staffIds={shift.colleagueIds} />
      </View>
    </Card>
  );
}

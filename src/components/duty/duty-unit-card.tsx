import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CallButton, MessageButton } from "@/components/cover/contact-buttons";
import { DepartmentPhoneSheet } from "@/components/duty/department-phone-sheet";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { PersonRow } from "@/components/ui/person-row";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { useSheet } from "@/hooks/use-sheet";
import type { DutyUnit } from "@/lib/duty/duty-units";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface DutyUnitCardProps {
  unit: DutyUnit;
  /** The department's own number. */
  phone: string | undefined;
}

export function DutyUnitCard({ unit, phone }: DutyUnitCardProps): ReactElement {
  const { t } = useTranslation();
  const { getDepartment, isManagerOf } = useDirectory();
  const { formatTime } = useFormatters();
  const { formatTimeRange } = useShiftFormatters();
  const phoneSheet = useSheet();
  const name = getDepartment(unit.id)?.name ?? "";
  const { currentShifts, leaderIds, presentCount, headcount } = unit;
  const endTimes = currentShifts.map(({ endAt }) => Date.parse(endAt));
  const laterShortShifts = unit.shortShifts.filter((shift) => !currentShifts.includes(shift));
  const callButton = phone !== undefined && <CallButton name={name} phone={phone} />;

  return (
    <Card testID="duty-unit-card" className="gap-1 pb-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" variant="section">
            {name}
          </Text>
          <Text variant="caption" color="content-secondary">
            {joinDetails(
              endTimes.length > 0
                ? t("duty.until", { time: formatTime(Math.min(...endTimes)) })
                : t("duty.noShiftNow"),
              // The number wraps as a whole.
              phone?.replaceAll(" ", "\u00a0"),
            )}
          </Text>
        </View>
        {currentShifts.length > 0 && (
          <Chip
            label={t("duty.staffing", { presentCount, headcount })}
            {...(unit.openSlotCount > 0 ? { tone: "warning", icon: "error" } : { tone: "success" })}
          />
        )}
        {isManagerOf(unit.id) && (
          <View className="-my-2 -me-2.5">
            <IconButton
              icon="edit"
              variant="plain"
              label={t("duty.phone.edit", { name })}
              onPress={phoneSheet.open}
            />
          </View>
        )}
      </View>
      {leaderIds.map((staffId, index) => (
        <PersonRow
          key={staffId}
          isPadded={false}
          staffId={staffId}
          description={t("duty.leader")}
          trailing={
            <View className="flex-row gap-2">
              {index === 0 && callButton}
              <MessageButton staffId={staffId} />
            </View>
          }
        />
      ))}
      {leaderIds.length === 0 && (currentShifts.length > 0 || callButton) && (
        <ListRow
          isPadded={false}
          icon="personOff"
          tone={currentShifts.length > 0 ? "warning" : "neutral"}
          title={t("duty.noLeader")}
          trailing={callButton}
        />
      )}
      {laterShortShifts.map((shift) => (
        <View key={shift.id} className="pb-2 pt-1">
          <Banner
            tone="warning"
            icon="clock"
            message={t("duty.shortLater", {
              times: formatTimeRange(shift),
              count: shift.headcount - shift.presentCount,
            })}
          />
        </View>
      ))}
      <DepartmentPhoneSheet
        {...phoneSheet.props}
        departmentId={unit.id}
        departmentName={name}
        phone={phone}
      />
    </Card>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AvatarStack } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SHIFT_ROLE_STYLES } from "@/constants/shifts";
import { type OwnShift, useOwnShifts } from "@/hooks/shifts/use-own-shifts";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow, useToday } from "@/hooks/use-now";
import { getLocalDate } from "@/lib/dates/time-zone";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

function NextShiftDetails({ shift }: { shift: OwnShift }): ReactElement {
  const { t } = useTranslation();
  const { facility, getDepartment } = useDirectory();
  const { formatDay, formatDuration } = useFormatters();
  const { formatTimeRange } = useShiftFormatters();
  const now = useNow();
  const date = getLocalDate(shift.startAt, facility.timeZone);
  const isToday = date === useToday() || shift.isInProgress;
  const countdown = shift.isInProgress
    ? t("shifts.own.remaining", { duration: formatDuration(Date.parse(shift.endAt) - now) })
    : t("shifts.own.startsIn", { duration: formatDuration(Date.parse(shift.startAt) - now) });

  return (
    <>
      <View className="flex-row items-center gap-2">
        <Text variant="label" color="on-brand" className="flex-1">
          {isToday
            ? t("shifts.own.today")
            : joinDetails(t("shifts.own.next"), formatDay(date, now))}
        </Text>
        <View className="flex-row items-center gap-1 rounded-full bg-on-brand px-2.5 py-1">
          <Icon name={SHIFT_ROLE_STYLES[shift.role].icon} size={14} color="brand" />
          <Text variant="small" color="brand">
            {t(`shifts.roles.${shift.role}`)}
          </Text>
        </View>
      </View>
      <Text variant="display" color="on-brand" numberOfLines={1} adjustsFontSizeToFit>
        {/* Thin spaces keep an overnight range on one line of a small phone. */}
        {formatTimeRange(shift).replace(/ /g, "\u2009")}
      </Text>
      <View className="min-h-[30px] flex-row items-center gap-3">
        <Text variant="caption" weight="medium" color="on-brand" className="flex-1">
          {joinDetails(getDepartment(shift.departmentId)?.name, countdown)}
        </Text>
        <AvatarStack staffIds={shift.colleagueIds} ringColor="brand" />
      </View>
    </>
  );
}

/** Home's card: the shift in progress, or else the next one. Shifts during leave are skipped. */
export function NextShiftCard(): ReactElement | null {
  const navigation = useNavigation();
  const shift = useOwnShifts().data?.find(({ isOnLeave }) => !isOnLeave);

  if (!shift) return null;
  return (
    <Pressable
      testID="next-shift-card"
      role="button"
      onPress={() => navigation.navigate("Tabs", { screen: "Shifts", params: { view: "mine" } })}
      className="gap-1.5 rounded-3xl bg-brand px-5 py-4 active:opacity-80"
    >
      <NextShiftDetails shift={shift} />
    </Pressable>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CoverRequestsSection } from "@/components/cover/cover-requests-section";
import { OwnShiftCard } from "@/components/shifts/own-shift-card";
import { OwnShiftSheet } from "@/components/shifts/own-shift-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { SectionHeader } from "@/components/ui/section-header";
import { type OwnShift, useOwnShifts } from "@/hooks/shifts/use-own-shifts";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useShiftSheet } from "@/hooks/shifts/use-shift-sheet";
import { useToday } from "@/hooks/use-now";
import { useRefresh } from "@/hooks/use-refresh";
import { groupBy } from "@/lib/collections";
import { getWeekStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import { getDurationHours } from "@/lib/shifts/periods";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface OwnWeekProps {
  weekStart: string;
  shifts: OwnShift[];
  onPressShift: (shiftId: string) => void;
}

function OwnWeek({ weekStart, shifts, onPressShift }: OwnWeekProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeek, formatHours } = useShiftFormatters();
  const isCurrentWeek = weekStart === getWeekStart(useToday());
  return (
    <View className="gap-3">
      <SectionHeader
        title={isCurrentWeek ? t("shifts.week.current") : formatWeek(weekStart)}
        detail={joinDetails(
          t("shifts.shiftCount", { count: shifts.length }),
          formatHours(getDurationHours(...shifts)),
        )}
      />
      {shifts.map((shift) => (
        <OwnShiftCard key={shift.id} shift={shift} onPress={() => onPressShift(shift.id)} />
      ))}
    </View>
  );
}

export function OwnShiftList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const { data, error } = useOwnShifts();
  const refetch = useRefresh("shifts", "cover");
  const sheet = useShiftSheet(data ?? []);
  const weeks = Array.from(
    groupBy(data ?? [], ({ startAt }) => getWeekStart(getLocalDate(startAt, timeZone))),
    ([weekStart, shifts]) => ({ id: weekStart, shifts }),
  );

  return (
    <>
      <List
        query={{ data: data && weeks, error, refetch }}
        header={
          <>
            {header}
            <CoverRequestsSection />
          </>
        }
        renderItem={({ id, shifts }) => (
          <OwnWeek weekStart={id} shifts={shifts} onPressShift={sheet.openShift} />
        )}
        estimatedItemSize={560}
        emptyState={
          <EmptyState
            icon="calendar"
            title={t("shifts.own.emptyTitle")}
            message={t("shifts.own.emptyMessage")}
          />
        }
      />
      {sheet.props && <OwnShiftSheet {...sheet.props} />}
    </>
  );
}

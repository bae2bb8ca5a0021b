import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { OwnMonth as OwnMonthData } from "@/api/generated/api.schemas";
import { MonthCalendar } from "@/components/rosters/month-calendar";
import { MonthTotalsRow } from "@/components/rosters/month-totals-row";
import { OwnDayCard } from "@/components/rosters/own-day-card";
import { Card, Divider } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { MonthNavigator } from "@/components/ui/month-navigator";
import { getVisibleData, QueryPlaceholder } from "@/components/ui/query-state";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { addLocalMonths } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import { isInMonth } from "@/lib/rosters/month";
import { calculateMonthTotals } from "@/lib/rosters/totals";
import { getOwnMonthQuery } from "@/offline/rosters/roster-queries";
import { useDirectory } from "@/providers/directory-provider";

interface OwnMonthProps {
  monthStart: string;
  onChangeMonth: (monthStart: string) => void;
}

/** Leads to the requests for `month` while it takes any, and then to those for the next one. */
function DayOffRequestsCard({ month }: { month: OwnMonthData }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const monthStart = addLocalMonths(
    month.monthStart,
    today <= month.dayOffRequests.deadline ? 0 : 1,
  );
  const requests = useQuery({
    ...getOwnMonthQuery(monthStart),
    enabled: month.dayOffRequests.limit > 0,
  }).data?.dayOffRequests;
  if (!requests || requests.limit === 0 || today > requests.deadline) return null;

  return (
    <Card isPadded={false}>
      <ListRow
        icon="heart"
        tone="danger"
        title={t("rosters.dayOff.title", { month: formatDate(monthStart, "LLLL") })}
        description={t("rosters.dayOff.summary", {
          count: requests.dates.length,
          limit: requests.limit,
          deadline: formatDate(requests.deadline, "d MMMM"),
        })}
        onPress={() => navigation.navigate("DayOffRequests", { monthStart })}
      />
    </Card>
  );
}

/** The first upcoming change, or else the next shift. */
function getDefaultDate(
  { monthStart, changes, shifts }: OwnMonthData,
  today: string,
  timeZone: string,
): string {
  const dates = [...changes, ...shifts].map(({ startAt }) => getLocalDate(startAt, timeZone));
  return dates.find((date) => date >= today) ?? (isInMonth(today, monthStart) ? today : monthStart);
}

/** The calendar of My shifts, with the month's totals and the selected day. */
export function OwnMonth({ monthStart, onChangeMonth }: OwnMonthProps): ReactElement {
  const { timeZone } = useDirectory().facility;
  const today = useToday();
  const query = useQuery(getOwnMonthQuery(monthStart));
  const month = getVisibleData(query);
  const [pressedDate, setPressedDate] = useState<string>();
  const navigator = <MonthNavigator monthStart={monthStart} onChange={onChangeMonth} />;

  if (!month) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock className="mx-3 mb-3 h-80" />
      </Skeleton>
    );
    return (
      <Card isPadded={false} className="px-2.5 pt-1">
        {navigator}
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </Card>
    );
  }
  // A month that an earlier version cached has no worked periods.
  const { workedPeriods = month.shifts } = month as Partial<OwnMonthData>;
  const selectedDate =
    pressedDate && isInMonth(pressedDate, monthStart)
      ? pressedDate
      : getDefaultDate(month, today, timeZone);

  return (
    <>
      <Card isPadded={false} className="gap-2 px-2.5 pb-3 pt-1">
        {navigator}
        <MonthCalendar
          month={month}
          dayOffDates={month.dayOffRequests.dates}
          selectedDate={selectedDate}
          onPressDay={setPressedDate}
        />
        <Divider />
        <MonthTotalsRow
          totals={calculateMonthTotals(month.person, workedPeriods, monthStart, timeZone)}
        />
      </Card>
      <OwnDayCard month={month} date={selectedDate} />
      <DayOffRequestsCard month={month} />
    </>
  );
}

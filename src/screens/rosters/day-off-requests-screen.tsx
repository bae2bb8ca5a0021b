import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { saveDayOffRequests } from "@/api/generated/api";
import type { OwnMonth } from "@/api/generated/api.schemas";
import { MonthCalendar } from "@/components/rosters/month-calendar";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { FormScreen } from "@/components/ui/form-screen";
import { NotFoundScreen, QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { parseMonthStart } from "@/lib/shifts/periods";
import { getOwnMonthQuery } from "@/offline/rosters/roster-queries";

function DayOffForm({ title, month }: { title: string; month: OwnMonth }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { monthStart, dayOffRequests } = month;
  const { limit, deadline } = dayOffRequests;
  const form = useForm({ defaultValues: { dates: dayOffRequests.dates } });
  const { value: dates, onChange } = useController({ control: form.control, name: "dates" }).field;
  const saveDates = useServerMutation(
    (values: { dates: string[] }) => saveDayOffRequests({ monthStart, ...values }),
    ["shifts"],
  );

  function toggleDate(date: string): void {
    if (dates.includes(date)) onChange(dates.filter((other) => other !== date));
    else if (dates.length < limit) onChange([...dates, date].sort());
    else showToast({ tone: "warning", message: t("errors.day_off_limit_exceeded", { limit }) });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      needsConnection
      onSubmit={(values) => saveDates(values).then(navigation.goBack)}
    >
      <Text aria-live="polite" variant="section">
        {t("rosters.dayOff.summary", {
          count: dates.length,
          limit,
          deadline: formatDate(deadline, "d MMMM"),
        })}
      </Text>
      <Card isPadded={false} className="px-2.5 py-3">
        <MonthCalendar month={month} dayOffDates={dates} isChoosing onPressDay={toggleDate} />
      </Card>
      <Text variant="caption" color="content-secondary">
        {t("rosters.dayOff.hint")}
      </Text>
    </FormScreen>
  );
}

function DayOffRequests({ monthStart }: { monthStart: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const query = useQuery(getOwnMonthQuery(monthStart));
  const title = t("rosters.dayOff.title", { month: formatDate(monthStart, "LLLL") });

  return (
    <QueryScreen title={title} query={query}>
      {(month) =>
        month.dayOffRequests.limit > 0 && today <= month.dayOffRequests.deadline ? (
          <DayOffForm title={title} month={month} />
        ) : (
          <Screen title={title}>
            <EmptyState icon="heart" tone="neutral" title={t("errors.day_off_requests_closed")} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

export function DayOffRequestsScreen({
  route,
}: StaticScreenProps<{ monthStart: string }>): ReactElement {
  const monthStart = parseMonthStart(route.params.monthStart);
  return monthStart ? (
    <DayOffRequests key={monthStart} monthStart={monthStart} />
  ) : (
    <NotFoundScreen />
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MaintenanceOccurrence } from "@/api/generated/api.schemas";
import { DayCell, OccurrenceMarker } from "@/components/plans/day-cell";
import { Card } from "@/components/ui/card";
import { MonthNavigator } from "@/components/ui/month-navigator";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { groupBy, splitIntoChunks } from "@/lib/collections";
import { getMonthStart, listLocalDates } from "@/lib/dates/local-date";
import { getMonthGridRange } from "@/lib/plans/month-grid";
import { OCCURRENCE_STATES } from "@/lib/plans/plan-rules";

const DAYS_PER_WEEK = 7;

export function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
      {OCCURRENCE_STATES.map((state) => (
        <View key={state} className="flex-row items-center gap-1.5">
          <OccurrenceMarker state={state} />
          <Text variant="small" weight="regular" color="content-secondary">
            {t(`plans.states.${state}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface MonthGridProps {
  /** The grid shows the month of this date. */
  selectedDate: string;
  occurrences: MaintenanceOccurrence[];
  onSelect: (localDate: string) => void;
}

export function MonthGrid({ selectedDate, occurrences, onSelect }: MonthGridProps): ReactElement {
  const { formatDate } = useFormatters();
  const { fromDate, toDate } = getMonthGridRange(selectedDate);
  const dates = listLocalDates(fromDate, toDate);
  const occurrencesByDate = groupBy(occurrences, ({ dueDate }) => dueDate);

  return (
    <Card isPadded={false} className="px-1.5 pb-2">
      <MonthNavigator monthStart={getMonthStart(selectedDate)} onChange={onSelect} />
      <View aria-hidden className="flex-row pb-1">
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <Text
            key={date}
            variant="small"
            color="content-secondary"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {formatDate(date, "EEE")}
          </Text>
        ))}
      </View>
      {splitIntoChunks(dates, DAYS_PER_WEEK).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) => (
            <DayCell
              key={date}
              date={date}
              selectedDate={selectedDate}
              occurrences={occurrencesByDate.get(date) ?? []}
              onPress={() => onSelect(date)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

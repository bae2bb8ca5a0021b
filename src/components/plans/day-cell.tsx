import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { MaintenanceOccurrence } from "@/api/generated/api.schemas";
import { Text } from "@/components/ui/text";
import { OCCURRENCE_TONES } from "@/constants/maintenance";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-now";
import { getMonthStart } from "@/lib/dates/local-date";
import {
  getOccurrenceState,
  OCCURRENCE_STATES,
  type OccurrenceState,
} from "@/lib/plans/plan-rules";
import { useThemeColors } from "@/providers/theme-provider";

interface OccurrenceMarkerProps {
  state: OccurrenceState;
  isOnBrand?: boolean;
}

/** A ring, a square or a dot, so that the states differ by more than colour. */
export function OccurrenceMarker({ state, isOnBrand }: OccurrenceMarkerProps): ReactElement {
  const color = useThemeColors()[isOnBrand ? "on-brand" : OCCURRENCE_TONES[state]];
  return (
    <View
      className={`h-2 w-2 border-2 ${state === "open" ? "rounded-sm" : "rounded-full"}`}
      style={{ borderColor: color, backgroundColor: state === "planned" ? "transparent" : color }}
    />
  );
}

interface DayCellProps {
  date: string;
  selectedDate: string;
  occurrences: MaintenanceOccurrence[];
  onPress: () => void;
}

export function DayCell({ date, selectedDate, occurrences, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isToday = date === useToday();
  const isSelected = date === selectedDate;
  const isInMonth = getMonthStart(date) === getMonthStart(selectedDate);
  const textColor = isInMonth ? "content" : "content-secondary";
  const backgroundClass = isToday ? "bg-surface-inset" : "bg-surface-raised";
  const states = occurrences.map(getOccurrenceState);

  return (
    <Pressable
      role="button"
      aria-label={t("plans.day", { date: formatDate(date), count: occurrences.length })}
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-11 flex-1 items-center justify-center rounded-tile active:opacity-60 ${isSelected ? "bg-brand" : backgroundClass}`}
    >
      <Text
        weight={isInMonth ? "semibold" : "regular"}
        color={isSelected ? "on-brand" : textColor}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, "d")}
      </Text>
      <View className="h-2 flex-row gap-0.5">
        {OCCURRENCE_STATES.filter((state) => states.includes(state)).map((state) => (
          <OccurrenceMarker key={state} state={state} isOnBrand={isSelected} />
        ))}
      </View>
    </Pressable>
  );
}

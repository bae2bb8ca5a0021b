import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";

import type { CheckLogEntry } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useChecklistFormatters } from "@/hooks/tasks/use-checklist-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { groupBy } from "@/lib/collections";
import { countFailingItems, findAnswerFault, findCurrentAnswer } from "@/lib/tasks/checklist";
import { useThemeColors } from "@/providers/theme-provider";

const DAY_WIDTH = 34;
const FAULT_MARKS = { above: " ↑", below: " ↓", failed: "" };
const MIN_CELL_WIDTH = 86;

function LogCell({ entry }: { entry: CheckLogEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useThemeColors();
  const { formatAnswer } = useChecklistFormatters();
  const { formatDate } = useFormatters();
  const getStaffName = useStaffName();
  const { outcome, checklist, answers } = entry;
  const isFlagged = outcome === "missed" || countFailingItems(entry) > 0;
  const values = checklist.flatMap((item) => {
    const value = findCurrentAnswer(item, answers)?.value;
    const fault = findAnswerFault(item, value);
    if (value === undefined || (item.kind !== "number" && !fault)) return [];
    return [formatAnswer(item, value) + (fault ? FAULT_MARKS[fault] : "")];
  });
  const lines = [
    ...(outcome !== "done" || values.length === 0 ? [t(`checks.outcomes.${outcome}`)] : []),
    ...values,
  ];
  const names = entry.staffIds.map(getStaffName).join(", ");

  return (
    <Pressable
      role="button"
      aria-label={[formatDate(entry.date, "d MMM"), entry.startTime, ...lines, names].join(", ")}
      onPress={() => navigation.navigate("TaskDetail", { taskId: entry.taskId })}
      className="min-h-11 flex-1 justify-center rounded-[10px] px-2 py-1 active:opacity-60"
      style={{ backgroundColor: colors[isFlagged ? "danger-tint" : "surface-inset"] }}
    >
      <Text variant="label" color={isFlagged ? "danger" : "content"}>
        {lines.join("\n")}
      </Text>
      {names !== "" && (
        <Text variant="small" color="content-secondary" numberOfLines={entry.staffIds.length}>
          {names}
        </Text>
      )}
    </Pressable>
  );
}

/** A row per day, from the latest, and a column per start time. */
export function LogTable({ entries }: { entries: CheckLogEntry[] }): ReactElement {
  const { formatDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const startTimes = [...new Set(entries.map(({ startTime }) => startTime))].sort();
  const days = [...groupBy(entries, ({ date }) => date)].reverse();
  const cellStyle = {
    width: Math.max(MIN_CELL_WIDTH * fontScale, (width - DAY_WIDTH) / startTimes.length),
  };

  return (
    <Card isPadded={false}>
      <ScrollView
        horizontal
        className="mx-2 my-1"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View>
          <View className="flex-row py-1" style={{ paddingStart: DAY_WIDTH }}>
            {startTimes.map((startTime) => (
              <Text
                key={startTime}
                variant="label"
                color="content-secondary"
                className="px-2.5"
                style={cellStyle}
              >
                {startTime}
              </Text>
            ))}
          </View>
          {days.map(([date, dayEntries]) => (
            <View key={date} className="flex-row">
              <View className="items-center justify-center" style={{ width: DAY_WIDTH }}>
                <Text variant="label" maxFontSizeMultiplier={1.3}>
                  {formatDate(date, "d")}
                </Text>
                <Text variant="small" color="content-secondary" maxFontSizeMultiplier={1.1}>
                  {formatDate(date, "EEE")}
                </Text>
              </View>
              {startTimes.map((startTime) => {
                const entry = dayEntries.find((other) => other.startTime === startTime);
                return (
                  <View key={startTime} className="p-0.5" style={cellStyle}>
                    {entry && <LogCell entry={entry} />}
                  </View>
                );
              })}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

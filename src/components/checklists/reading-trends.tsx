import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CheckReading, ChecklistItem, TaskRead } from "@/api/generated/api.schemas";
import { ReadingChart, type ReadingPoint } from "@/components/checklists/reading-chart";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useChecklistFormatters } from "@/hooks/tasks/use-checklist-formatters";
import { useNow } from "@/hooks/use-now";
import { findCurrentAnswer } from "@/lib/tasks/checklist";
import { getReadingsQuery } from "@/offline/checks/check-queries";

const PERIOD_MS = 7 * 24 * 60 * 60_000;

/** The open task's own answer replaces its fetched reading, since it may not be sent yet. */
function listPoints(
  task: TaskRead,
  item: ChecklistItem,
  readings: CheckReading[],
  now: number,
): ReadingPoint[] {
  const others = readings.filter(({ taskId, itemId }) => itemId === item.id && taskId !== task.id);
  const answer = findCurrentAnswer(item, task.answers);
  return [...others, ...(answer ? [answer] : [])]
    .map(({ answeredAt, value }) => ({ time: Date.parse(answeredAt), value: Number(value) }))
    .filter(({ time }) => now - time < PERIOD_MS)
    .sort((first, second) => first.time - second.time);
}

function TrendCard({
  item,
  points,
}: {
  item: ChecklistItem;
  points: ReadingPoint[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatAnswer, formatRange } = useChecklistFormatters();
  if (points.length < 2) return null;
  const values = points.map(({ value }) => value);
  const extremes = t("checks.extremes", {
    lowest: formatAnswer(item, Math.min(...values)),
    highest: formatAnswer(item, Math.max(...values)),
  });

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="strong" className="flex-1">
          {t("checks.lastSevenDays", { label: item.label })}
        </Text>
        <Text variant="caption" color="content-secondary">
          {formatRange(item)}
        </Text>
      </View>
      <ReadingChart item={item} points={points} label={extremes} />
      <Text aria-hidden variant="caption" color="content-secondary">
        {extremes}
      </Text>
    </Card>
  );
}

/** A chart for each number of an occurrence that has earlier readings. */
export function ReadingTrends({
  task,
  templateId,
}: {
  task: TaskRead;
  templateId: string;
}): ReactElement {
  const now = useNow();
  const items = task.checklist.filter(({ kind }) => kind === "number");
  const { data = [] } = useQuery({
    ...getReadingsQuery(templateId),
    enabled: items.length > 0,
    staleTime: 0,
  });
  return (
    <>
      {items.map((item) => (
        <TrendCard key={item.id} item={item} points={listPoints(task, item, data, now)} />
      ))}
    </>
  );
}

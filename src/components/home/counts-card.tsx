import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { HomeSummary } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useOpenList } from "@/hooks/home/use-open-list";
import { useTaskCounts } from "@/hooks/home/use-task-counts";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useIsOnline } from "@/stores/connection-store";

export function CountsCard({ summary }: { summary: HomeSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRecentTime } = useFormatters();
  const { openTaskList, openTicketList } = useOpenList();
  const isOnline = useIsOnline();
  const now = useNow();
  const { tasks, month } = summary;
  const taskCounts = useTaskCounts(summary);
  const scope = tasks.assigneeId === null ? "department" : "mine";

  const figures = [
    {
      name: "open",
      count: taskCounts.open,
      onPress: () => openTaskList({ scope, status: "active" }),
    },
    {
      name: "overdue",
      count: taskCounts.overdue,
      onPress: () => openTaskList({ scope, status: "overdue" }),
    },
    {
      name: "done",
      count: tasks.doneCount,
      onPress: () => openTaskList({ scope, status: "done", completedSince: month.startAt }),
    },
    {
      name: "faults",
      count: summary.openTicketCount,
      onPress: () => openTicketList({ status: "open" }),
    },
  ] as const;

  return (
    <Card isPadded={false}>
      <View className="flex-row">
        {figures.map(({ name, count, onPress }, index) => (
          <Fragment key={name}>
            {index > 0 && <View className="my-2.5 w-px bg-outline" />}
            <Pressable
              role="button"
              aria-label={t(`home.countDescriptions.${name}`, { count })}
              onPress={onPress}
              className="flex-1 items-center px-1 py-2.5 active:opacity-60"
            >
              <Text
                variant={count > 9999 ? "heading" : "title"}
                color={name === "overdue" && count > 0 ? "danger" : "content"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatNumber(count)}
              </Text>
              <Text
                variant="caption"
                color="content-secondary"
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {t(`home.counts.${name}`)}
              </Text>
            </Pressable>
          </Fragment>
        ))}
      </View>
      {!isOnline && (
        <Text variant="small" color="warning" className="px-4 pb-2 text-center">
          {t("home.lastUpdated", { time: formatRecentTime(summary.generatedAt, now) })}
        </Text>
      )}
    </Card>
  );
}

export function CountsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card className="flex-row">
        {[0, 1, 2, 3].map((index) => (
          <View key={index} className="flex-1 items-center gap-1.5">
            <SkeletonBlock className="h-7 w-9" />
            <SkeletonBlock className="h-3 w-12" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

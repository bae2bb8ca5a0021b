import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Chip, PendingChip } from "@/components/ui/chip";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { TASK_PRIORITY_STYLES, TASK_STATUS_STYLES } from "@/constants/tasks";
import { useOverdueLabel } from "@/hooks/tasks/use-overdue-label";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { Task } from "@/lib/tasks/pending-task-edits";
import { isTaskClosed } from "@/lib/tasks/task-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export const TaskCard = memo(function TaskCard({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTeam, getDepartment } = useDirectory();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const overdueLabel = useOverdueLabel(task);
  const shownTime = task.completedAt ?? task.dueAt;
  const groupName = (getTeam(task.teamId) ?? getDepartment(task.departmentId))?.name;

  return (
    <Card
      testID="task-card"
      className="gap-2.5"
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
    >
      <View className="flex-row items-center gap-3">
        <IconTile {...TASK_PRIORITY_STYLES[task.priority]} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={3}>
            {task.title}
          </Text>
          <Text variant="caption" color="content-secondary" numberOfLines={2}>
            {joinDetails(t(`tasks.priorityLabels.${task.priority}`), groupName)}
          </Text>
        </View>
        {task.assigneeId !== null && <Avatar staffId={task.assigneeId} size={30} />}
      </View>
      {task.status === "in_progress" && (
        <ProgressBar ratio={task.progress / 100} label={t("tasks.progress")} />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <Chip
          label={t(`tasks.statuses.${task.status}`)}
          tone={TASK_STATUS_STYLES[task.status].tone}
        />
        {task.assigneeId === null && !isTaskClosed(task) && (
          <Chip label={t("tasks.unassigned")} tone="violet" />
        )}
        {task.isPending && <PendingChip />}
        {shownTime !== null && (
          <Text
            variant={overdueLabel ? "label" : "caption"}
            color={overdueLabel ? "danger" : "content-secondary"}
            className="grow text-right"
          >
            {overdueLabel ?? formatDateTime(shownTime, now)}
          </Text>
        )}
      </View>
    </Card>
  );
});

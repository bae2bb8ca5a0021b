import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PARTICIPANT_AVATAR_SIZE, ParticipantRow } from "@/components/history/participant-row";
import { Avatar } from "@/components/ui/avatar";
import { Card, Divider } from "@/components/ui/card";
import { Chip, PendingChip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { TASK_PRIORITY_STYLES } from "@/constants/tasks";
import { useOverdueLabel } from "@/hooks/tasks/use-overdue-label";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { Task } from "@/lib/tasks/pending-task-edits";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function TaskSummaryCard({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { getTeam, getDepartment } = useDirectory();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const overdueLabel = useOverdueLabel(task);
  const groupNames = joinDetails(
    getTeam(task.teamId)?.name,
    getDepartment(task.departmentId)?.name,
  );

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label={t(`tasks.priorityLabels.${task.priority}`)}
          {...TASK_PRIORITY_STYLES[task.priority]}
        />
        {overdueLabel !== undefined && <Chip label={overdueLabel} tone="danger" />}
        {task.isPending && <PendingChip />}
      </View>
      <Text role="heading" variant="heading" selectable>
        {task.title}
      </Text>
      {task.description !== "" && (
        <Text color="content-secondary" selectable>
          {task.description}
        </Text>
      )}
      {task.dueAt !== null && (
        <Text variant="label">{t("tasks.dueAt", { time: formatDateTime(task.dueAt, now) })}</Text>
      )}
      <Divider />
      <View className="-my-2">
        {task.assigneeId ? (
          <ParticipantRow staffId={task.assigneeId} description={groupNames} />
        ) : (
          <ListRow
            title={t("tasks.unassigned")}
            description={groupNames}
            isPadded={false}
            leading={<Avatar staffId={null} size={PARTICIPANT_AVATAR_SIZE} />}
          />
        )}
      </View>
    </Card>
  );
}

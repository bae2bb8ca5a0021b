import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card, Divider } from "@/components/ui/card";
import { Chip, PendingChip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TASK_PRIORITY_STYLES } from "@/constants/tasks";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useOverdueLabel } from "@/hooks/tasks/use-overdue-label";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import type { Task } from "@/lib/tasks/pending-task-edits";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function TaskSummaryCard({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { currentStaff, getStaff, getTeam, getDepartment } = useDirectory();
  const openDirectChat = useOpenDirectChat();
  const assignee = getStaff(task.assigneeId);
  const { formatDateTime } = useFormatters();
  const getStaffName = useStaffName();
  const now = useNow();
  const overdueLabel = useOverdueLabel(task);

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
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-2.5">
        <View className="max-w-full flex-row items-center gap-2.5">
          <Avatar staffId={task.assigneeId} size={38} />
          <View className="shrink">
            <Text variant="strong">
              {task.assigneeId ? getStaffName(task.assigneeId) : t("tasks.unassigned")}
            </Text>
            <Text variant="caption" color="content-secondary">
              {joinDetails(getTeam(task.teamId)?.name, getDepartment(task.departmentId)?.name)}
            </Text>
          </View>
          {assignee?.isActive && assignee.id !== currentStaff.id && (
            <IconButton
              icon="chat"
              label={t("maintenance.sendMessage", { name: assignee.fullName })}
              onPress={() => openDirectChat.runAction(assignee.id)}
            />
          )}
        </View>
        {task.dueAt !== null && (
          <View>
            <Text variant="caption" color="content-secondary">
              {t("tasks.due")}
            </Text>
            <Text variant="label" weight="bold">
              {formatDateTime(task.dueAt, now)}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

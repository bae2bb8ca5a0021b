import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { countAnsweredItems, countFailingItems } from "@/lib/tasks/checklist";
import type { Task } from "@/lib/tasks/pending-task-edits";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

const COLLAPSED_COUNT = 2;

function OccurrenceRow({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff, getDepartment } = useDirectory();
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  const isDone = task.status === "done";
  const total = task.checklist.length;
  const failingCount = countFailingItems(task);

  return (
    <ListRow
      icon={isDone ? "check" : "repeat"}
      tone={isDone ? "success" : "info"}
      title={task.title}
      value={isDone || total === 0 ? undefined : `${countAnsweredItems(task)}/${total}`}
      description={joinDetails(
        task.departmentId !== currentStaff.departmentId && getDepartment(task.departmentId)?.name,
        t(isDone ? "checks.phases.done" : "checks.phases.open", {
          time: formatRecentTime(task.dueAt ?? now, now),
        }),
        task.isPending && t("outbox.states.pending"),
      )}
      chips={
        failingCount > 0 ? (
          <Chip tone="danger" label={t("checks.findings", { count: failingCount })} />
        ) : undefined
      }
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
    />
  );
}

/** A long list starts collapsed, so that it does not push urgent tasks off the screen. */
export function OccurrenceList({ tasks }: { tasks: Task[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && tasks.length > COLLAPSED_COUNT + 1;
  return (
    <Card isPadded={false}>
      {(isCollapsed ? tasks.slice(0, COLLAPSED_COUNT) : tasks).map((task) => (
        <OccurrenceRow key={task.id} task={task} />
      ))}
      {isCollapsed && (
        <ListRow
          title={t("checks.showMore", { count: tasks.length - COLLAPSED_COUNT })}
          trailing={<Icon name="chevronDown" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

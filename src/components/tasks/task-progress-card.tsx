import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TaskStatus } from "@/api/generated/api.schemas";
import { ChecklistProgress } from "@/components/tasks/checklist-progress";
import { ProgressSlider } from "@/components/tasks/progress-slider";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { StatusStepper } from "@/components/ui/status-stepper";
import { Text } from "@/components/ui/text";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useFormatters } from "@/hooks/use-formatters";
import type { Task } from "@/lib/tasks/pending-task-edits";

const EXCEPTION_COLORS: Partial<Record<TaskStatus, "danger" | "neutral">> = {
  blocked: "danger",
  cancelled: "neutral",
};

interface TaskProgressProps {
  task: Task;
  canWork: boolean;
}

function ManualProgress({ task, canWork }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { setProgress, setStatus } = useTaskActions(task);
  const [draggedProgress, setDraggedProgress] = useState<number | null>(null);
  const progress = draggedProgress ?? task.progress;

  async function commitProgress(value: number): Promise<void> {
    if (value !== task.progress) {
      if (task.status === "open") await setStatus("in_progress");
      await setProgress(value);
    }
    setDraggedProgress(null);
  }

  return (
    <>
      <View className="flex-row items-center justify-between">
        <Text variant="strong">{t("tasks.progress")}</Text>
        <Text variant="section">{formatPercent(progress / 100)}</Text>
      </View>
      {canWork ? (
        <ProgressSlider
          savedProgress={task.progress}
          progress={progress}
          onDrag={(value) => setDraggedProgress(value === task.progress ? null : value)}
          onCommit={commitProgress}
        />
      ) : (
        <ProgressBar ratio={progress / 100} label={t("tasks.progress")} />
      )}
    </>
  );
}

export function TaskProgressCard({ task, canWork }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  const steps: TaskStatus[] = [
    "open",
    task.status === "blocked" ? "blocked" : "in_progress",
    task.status === "cancelled" ? "cancelled" : "done",
  ];

  return (
    <Card className="gap-3.5">
      <StatusStepper
        labels={steps.map((status) => t(`tasks.statuses.${status}`))}
        currentIndex={steps.indexOf(task.status)}
        currentColor={EXCEPTION_COLORS[task.status]}
      />
      {task.checklist.length > 0 ? (
        <ChecklistProgress task={task} />
      ) : (
        <ManualProgress task={task} canWork={canWork} />
      )}
    </Card>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChecklistProgress } from "@/components/tasks/checklist-progress";
import { Card } from "@/components/ui/card";
import { Chip, PendingChip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { OCCURRENCE_PHASE_TONES } from "@/constants/tasks";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { getOccurrencePhase } from "@/lib/tasks/occurrences";
import type { Task } from "@/lib/tasks/pending-task-edits";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function OccurrenceSummaryCard({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { getTeam, getDepartment } = useDirectory();
  const { formatRecentTime, formatDateTime } = useFormatters();
  const getStaffName = useStaffName();
  const now = useNow();
  const phase = getOccurrencePhase(task, now);
  const holder = task.assigneeId ? getStaffName(task.assigneeId) : getTeam(task.teamId)?.name;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        {/* A third chip would wrap, and move the items under the user's finger. */}
        {task.isPending ? (
          <PendingChip />
        ) : (
          <Chip
            icon="repeat"
            tone="info"
            label={formatDateTime(task.opensAt ?? task.createdAt, now)}
          />
        )}
        <Chip
          tone={OCCURRENCE_PHASE_TONES[phase]}
          label={t(`checks.phases.${phase}`, { time: formatRecentTime(task.dueAt ?? now, now) })}
        />
      </View>
      <View>
        <Text role="heading" variant="heading" selectable>
          {task.title}
        </Text>
        <Text variant="caption" color="content-secondary">
          {joinDetails(
            getDepartment(task.departmentId)?.name,
            holder ?? t("checks.whoeverIsOnShift"),
          )}
        </Text>
      </View>
      {task.description !== "" && (
        <Text color="content-secondary" selectable>
          {task.description}
        </Text>
      )}
      {task.checklist.length > 0 && <ChecklistProgress task={task} />}
    </Card>
  );
}

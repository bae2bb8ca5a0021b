import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TaskRead } from "@/api/generated/api.schemas";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { countAnsweredItems } from "@/lib/tasks/checklist";

export function ChecklistProgress({ task }: { task: TaskRead }): ReactElement {
  const { t } = useTranslation();
  const count = countAnsweredItems(task);
  const total = task.checklist.length;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar ratio={count / total} label={t("tasks.progress")} />
      </View>
      <Text variant="label" weight="bold">
        {t("checks.answeredCount", { count, total })}
      </Text>
    </View>
  );
}

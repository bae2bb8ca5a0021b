import { Fragment, type ReactElement } from "react";
import { View } from "react-native";

import type { TaskRead } from "@/api/generated/api.schemas";
import { ChecklistRow } from "@/components/checklists/checklist-row";
import { Card, Divider } from "@/components/ui/card";
import { listItemAnswers } from "@/lib/tasks/checklist";
import { useDirectory } from "@/providers/directory-provider";

export function ChecklistCard({
  task,
  canWork,
}: {
  task: TaskRead;
  canWork: boolean;
}): ReactElement {
  const { isManagerOf } = useDirectory();
  // A manager can still correct a value after an occurrence has closed.
  const canCorrect =
    task.templateId !== null && task.status !== "cancelled" && isManagerOf(task.departmentId);

  return (
    <Card isPadded={false}>
      <View className="px-4">
        {task.checklist.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            <ChecklistRow
              task={task}
              item={item}
              canAnswer={canWork || (canCorrect && listItemAnswers(item, task.answers).length > 0)}
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

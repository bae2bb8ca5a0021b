import { useQuery } from "@tanstack/react-query";

import { usePendingItems } from "@/hooks/outbox/use-outbox";
import { useOwnShifts } from "@/hooks/shifts/use-own-shifts";
import { useNow } from "@/hooks/use-now";
import { isOwnOccurrence, isWithinWindow } from "@/lib/tasks/occurrences";
import { applyPendingTaskItems, type Task } from "@/lib/tasks/pending-task-edits";
import { sortTasks } from "@/lib/tasks/sort-tasks";
import { matchesTaskScope, type TaskFilter } from "@/lib/tasks/task-filter";
import {
  getOccurrencePermissions,
  getTaskPermissions,
  type TaskPermissions,
} from "@/lib/tasks/task-rules";
import { taskQueries } from "@/offline/tasks/task-queries";
import { useDirectory } from "@/providers/directory-provider";

// A finished occurrence stays listed for about a shift, so that colleagues see that it is done.
const DONE_VISIBILITY_MS = 12 * 60 * 60_000;

/** The occurrences on this phone that are open now, in the scope of `filter`. */
export function useCurrentOccurrences(filter: TaskFilter): Task[] {
  const directory = useDirectory();
  const now = useNow();
  const shiftsInProgress = useOwnShifts().data?.filter((shift) => shift.isInProgress) ?? [];
  const { data = [] } = useQuery(taskQueries.offlineSet);
  const occurrences = data.filter(
    (task) => task.status !== "cancelled" && isWithinWindow(task, now),
  );
  const isListed = (task: Task): boolean =>
    task.templateId !== null &&
    (task.completedAt === null || now - Date.parse(task.completedAt) < DONE_VISIBILITY_MS) &&
    (filter.scope === "mine"
      ? isOwnOccurrence(task, directory, shiftsInProgress)
      : matchesTaskScope(task, filter, directory));
  const tasks = applyPendingTaskItems(occurrences, usePendingItems(), directory.currentStaff.id);
  return sortTasks(tasks.filter(isListed));
}

export function useTaskPermissions(task: Task): TaskPermissions {
  const directory = useDirectory();
  const now = useNow();
  const ownShifts = useOwnShifts().data ?? [];
  return task.templateId === null
    ? getTaskPermissions(task, directory)
    : getOccurrencePermissions(task, directory, ownShifts, now);
}

import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OccurrenceList } from "@/components/tasks/occurrence-list";
import { TaskCard } from "@/components/tasks/task-card";
import { TaskFilterBar } from "@/components/tasks/task-filter-bar";
import { Banner } from "@/components/ui/banner";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { List } from "@/components/ui/list";
import { TabScreen } from "@/components/ui/screen";
import { useHasTemplates } from "@/hooks/checks/use-has-templates";
import { useCurrentOccurrences } from "@/hooks/tasks/use-occurrences";
import { useTaskList } from "@/hooks/tasks/use-task-list";
import { useHeaderSearch } from "@/hooks/use-header-search";
import { parseTaskFilter, type TaskFilter } from "@/lib/tasks/task-filter";
import { isTaskClosed } from "@/lib/tasks/task-rules";
import { matchesSearch } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function TaskListScreen({
  route,
}: StaticScreenProps<Partial<TaskFilter> | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const search = useHeaderSearch(t("tasks.searchPlaceholder"));
  const filter = parseTaskFilter(route.params, directory);
  const tasks = useTaskList(filter, search.text);
  const hasTemplates = useHasTemplates();
  const currentOccurrences = useCurrentOccurrences(filter);
  const occurrences = currentOccurrences.filter(
    ({ title }) => filter.status === "active" && matchesSearch(search.text, title),
  );
  const counts = tasks.counts && {
    open: tasks.counts.open + currentOccurrences.filter((task) => !isTaskClosed(task)).length,
    overdue: tasks.counts.overdue,
  };

  const changeFilter = (changes: Partial<TaskFilter>): void =>
    navigation.dispatch(CommonActions.setParams(changes));
  const departmentParams = filter.departmentId ? { departmentId: filter.departmentId } : undefined;
  const openForm = (): void => navigation.navigate("NewTask", departmentParams);
  const openTemplates = (): void => navigation.navigate("TaskTemplates", departmentParams);

  function clearFilters(): void {
    search.clear();
    changeFilter({ status: "active", completedSince: undefined });
  }

  const emptyState =
    search.text || filter.status !== "active" ? (
      <NoMatchesState onClear={clearFilters} />
    ) : (
      <EmptyState
        icon="tasks"
        title={t("tasks.emptyTitle")}
        message={t(`tasks.emptyMessages.${filter.scope}`)}
        action={
          directory.isManagerOrAdmin
            ? { label: t("tasks.create"), icon: "add", onPress: openForm }
            : undefined
        }
        secondaryAction={
          directory.isManagerOrAdmin && !hasTemplates
            ? { label: t("checks.setUp"), onPress: openTemplates }
            : undefined
        }
      />
    );

  return (
    <TabScreen
      title={t("common.tabs.Tasks")}
      subtitle={counts ? t("tasks.counts", counts) : directory.facility.name}
      actions={
        <>
          {search.button}
          {hasTemplates && (
            <IconButton icon="repeat" label={t("checks.title")} onPress={openTemplates} />
          )}
          {directory.isManagerOrAdmin && (
            <IconButton icon="add" variant="primary" label={t("tasks.new")} onPress={openForm} />
          )}
        </>
      }
      toolbar={
        <>
          {search.field}
          <TaskFilterBar filter={filter} onChange={changeFilter} />
        </>
      }
    >
      <List
        query={tasks}
        renderItem={(task) => <TaskCard task={task} />}
        estimatedItemSize={110}
        emptyState={occurrences.length > 0 ? <></> : emptyState}
        header={
          tasks.limitation || occurrences.length > 0 ? (
            <>
              {tasks.limitation && <Banner message={t(`common.limitations.${tasks.limitation}`)} />}
              {occurrences.length > 0 && <OccurrenceList tasks={occurrences} />}
            </>
          ) : undefined
        }
      />
    </TabScreen>
  );
}

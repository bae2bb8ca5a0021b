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
import { useCurrentOccurrences } from "@/hooks/tasks/use-occurrences";
import { useTaskList } from "@/hooks/tasks/use-task-list";
import { useHeaderSearch } from "@/hooks/use-header-search";
import { parseTaskFilter, type TaskFilter } from "@/lib/tasks/task-filter";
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
  const occurrences = useCurrentOccurrences(filter).filter(
    ({ title }) => filter.status === "active" && matchesSearch(search.text, title),
  );

  const changeFilter = (changes: Partial<TaskFilter>): void =>
    navigation.dispatch(CommonActions.setParams(changes));
  const departmentParams = filter.departmentId ? { departmentId: filter.departmentId } : undefined;
  const openForm = (): void => navigation.navigate("NewTask", departmentParams);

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
      />
    );

  return (
    <TabScreen
      title={t("common.tabs.Tasks")}
      subtitle={tasks.counts ? t("tasks.counts", tasks.counts) : directory.facility.name}
      actions={
        <>
          {search.button}
          {directory.isManagerOrAdmin && (
            <>
              <IconButton
                icon="repeat"
                label={t("checks.title")}
                onPress={() => navigation.navigate("TaskTemplates", departmentParams)}
              />
              <IconButton icon="add" variant="primary" label={t("tasks.new")} onPress={openForm} />
            </>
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

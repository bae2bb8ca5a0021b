import { CommonActions, useNavigation } from "@react-navigation/native";

import type { TicketFilter } from "@/lib/maintenance/ticket-filter";
import type { TaskFilter } from "@/lib/tasks/task-filter";

interface ListNavigation {
  openTaskList: (filter: TaskFilter) => void;
  openTicketList: (filter: TicketFilter) => void;
}

/** Opens a sibling tab with exactly the given filter, so that the list agrees with its figure. */
export function useOpenList(): ListNavigation {
  const navigation = useNavigation();

  // A route without a key mounts again, which also drops its search text and scroll offset.
  function resetTab(name: string): void {
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        routes: state.routes.map((route) => (route.name === name ? { name } : route)),
      }),
    );
  }

  return {
    openTaskList(params) {
      resetTab("Tasks");
      navigation.navigate("Tabs", { screen: "Tasks", params });
    },
    openTicketList(params) {
      resetTab("Maintenance");
      navigation.navigate("Tabs", { screen: "Maintenance", params });
    },
  };
}

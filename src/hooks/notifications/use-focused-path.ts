import {
  getPathFromState,
  LinkingContext,
  NavigationContainerRefContext,
} from "@react-navigation/native";
import { useContext, useSyncExternalStore } from "react";

/** The deep link of the focused screen, such as "tasks/<id>". Null until navigation is ready. */
export function useFocusedPath(): string | null {
  const container = useContext(NavigationContainerRefContext);
  const { options } = useContext(LinkingContext);
  if (!container) throw new Error("component is not a descendant of NavigationContainer");

  return useSyncExternalStore(
    (onChange) => container.addListener("state", onChange),
    () => {
      const state = container.isReady() && container.getRootState();
      return state ? getPathFromState(state, options?.config).replace(/^\/|\?.*$/g, "") : null;
    },
  );
}

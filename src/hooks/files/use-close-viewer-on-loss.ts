import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

/** Closes the photo viewer above this screen once the user may no longer see its record. */
export function useCloseViewerOnLoss(isAccessLost: boolean): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (!isAccessLost) return;
    const routes = navigation.getState()?.routes ?? [];
    const nextRoute = routes[routes.findIndex((route) => route.key === key) + 1];
    if (nextRoute?.name !== "ImageViewer") return;
    const target = navigation.getState()?.key;
    navigation.dispatch({ ...StackActions.pop(), source: nextRoute.key, target });
  }, [isAccessLost, navigation, key]);
}

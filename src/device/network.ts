import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { useConnectionStore } from "@/stores/connection-store";

export function watchNetwork(): () => void {
  // The default reachability check calls a third party, which a hospital network may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    useConnectionStore.setState({ isDeviceOnline: isConnected !== false }),
  );
  // iOS reports no change to a background app, and a stale "offline" would block every request.
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") void NetInfo.refresh();
  });
  return () => {
    unsubscribeFromNetwork();
    subscription.remove();
  };
}

export async function refreshNetworkState(): Promise<void> {
  const { isConnected } = await NetInfo.refresh();
  useConnectionStore.setState({ isDeviceOnline: isConnected !== false });
}

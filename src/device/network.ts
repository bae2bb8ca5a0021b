import NetInfo from "@react-native-community/netinfo";

import { useConnectionStore } from "@/stores/connection-store";

export function watchNetwork(): () => void {
  // The default reachability check calls a third party, which a hospital network may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useConnectionStore.setState({ isDeviceOnline: isConnected !== false }),
  );
}

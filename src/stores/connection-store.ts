import { create } from "zustand";

interface ConnectionState {
  isDeviceOnline: boolean;
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceOnline: true,
  isServerReachable: true,
}));

export function setServerReachable(isServerReachable: boolean): void {
  if (useConnectionStore.getState().isServerReachable !== isServerReachable) {
    useConnectionStore.setState({ isServerReachable });
  }
}

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isDeviceOnline && state.isServerReachable);
}

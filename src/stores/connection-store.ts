import { create } from "zustand";

interface ConnectionState {
  isDeviceOnline: boolean;
  isServerReachable: boolean;
  /** False while only the background task is running. */
  isSocketEnabled: boolean;
  /** Stays set until the server is reachable, since only a request can detect it. */
  isCertificateUntrusted: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceOnline: true,
  isServerReachable: true,
  isSocketEnabled: true,
  isCertificateUntrusted: false,
}));

export function setServerReachable(isServerReachable: boolean, errorCode?: string): void {
  const state = useConnectionStore.getState();
  const isCertificateUntrusted =
    !isServerReachable && (state.isCertificateUntrusted || errorCode === "certificate_untrusted");
  if (
    state.isServerReachable !== isServerReachable ||
    state.isCertificateUntrusted !== isCertificateUntrusted
  ) {
    useConnectionStore.setState({ isServerReachable, isCertificateUntrusted });
  }
}

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isDeviceOnline && state.isServerReachable);
}

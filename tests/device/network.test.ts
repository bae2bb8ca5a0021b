import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { watchNetwork } from "@/device/network";
import { useConnectionStore } from "@/stores/connection-store";

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])("in the network state %j, isDeviceOnline is %s", (state, expected) => {
  useConnectionStore.setState({ isDeviceOnline: !expected });
  watchNetwork();
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  emitState(state as NetInfoState);

  expect(useConnectionStore.getState().isDeviceOnline).toBe(expected);
});

test("the library's request to a third party is disabled", () => {
  watchNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test("the network state is read again when the app resumes", () => {
  watchNetwork();
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitAppState("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

import timers from "node:timers";
import { format } from "node:util";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { cleanupAsync, configure } from "@testing-library/react-native";

import { clockStore } from "@/lib/clock";
import { useConnectionStore } from "@/stores/connection-store";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
// The real hook subscribes to a native scroll view, which the test renderer does not create.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useScrollViewOffset: () => jest.requireActual("react-native-reanimated").useSharedValue(0),
}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));
jest.mock("socket.io-client", () => ({
  io: () => new (jest.requireActual("./fake-socket").FakeSocket)(),
}));

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path: string) => `koridor:/${path}`,
}));
// A real sheet shows its content only after native layout and an animation.
jest.mock("@gorhom/bottom-sheet", () => {
  const mock = jest.requireActual("@gorhom/bottom-sheet/mock");
  class BottomSheet extends mock.default {
    forceClose() {
      this.props.onClose();
    }
  }
  return { ...mock, __esModule: true, default: BottomSheet };
});
// An initial scroll needs rows that are measured natively within its first frames.
jest.mock("@legendapp/list/keyboard", () => ({
  KeyboardAwareLegendList: (props: object) =>
    jest
      .requireActual("react")
      .createElement(jest.requireActual("@legendapp/list/keyboard").KeyboardAwareLegendList, {
        ...props,
        initialScrollAtEnd: undefined,
        initialScrollIndex: undefined,
      }),
}));

configure({ asyncUtilTimeout: 30_000 });
// A query's five-minute garbage collection timer must not keep Jest running.
const queryTimers = new Set<NodeJS.Timeout>();
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => {
    const timer = timers.setTimeout(callback, delayMs).unref();
    queryTimers.add(timer);
    return timer;
  },
  clearTimeout: timers.clearTimeout,
  setInterval: timers.setInterval,
  clearInterval: timers.clearInterval,
});

// Collected rather than thrown, since a library may catch what its own log call throws.
const consoleMessages: string[] = [];
console.warn = console.error = (...values) => void consoleMessages.push(format(...values));

beforeEach(async () => {
  clockStore.setState(clockStore.getInitialState());
  await AsyncStorage.clear();
  useConnectionStore.setState(useConnectionStore.getInitialState());
});
afterEach(async () => {
  // The library's own cleanup first yields to timers, whose updates would then run outside act().
  await cleanupAsync();
  // Query timers and the recorded calls of React Native's mocks retain every rendered app. A worker
  // whose heap has grown to gigabytes needs longer to exit than the 500 ms that Jest allows.
  queryTimers.forEach((timer) => timers.clearTimeout(timer));
  queryTimers.clear();
  jest.clearAllMocks();
  if (consoleMessages.length > 0) {
    throw new Error(`console.warn or console.error:\n${consoleMessages.splice(0).join("\n")}`);
  }
});

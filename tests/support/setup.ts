import AsyncStorage from "@react-native-async-storage/async-storage";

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

beforeEach(async () => {
  await AsyncStorage.clear();
  useConnectionStore.setState(useConnectionStore.getInitialState());
});

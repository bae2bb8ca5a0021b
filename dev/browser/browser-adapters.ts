import type { DeviceAdapters } from "@/device/adapters";
import { TextInput } from "react-native";

import { browserCodeScanner } from "./code-scanner";
import { BrowserDateTimePicker } from "./date-time-picker";
import { browserFilePicker, browserFileSharing, browserTemporaryFiles } from "./file-exchange";
import { browserFileStorage } from "./file-storage";
import { reportFontScale } from "./font-scale";
import { grantAllPermissions } from "./permissions";
import { recordingPushGateway } from "./push-gateway";

import "./preview.css";

reportFontScale();

export const browserAdapters: DeviceAdapters = {
  // sessionStorage stands in for the keychain; localStorage and the cache hold what a disk would.
  secureStore: {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async (key) => sessionStorage.removeItem(key),
  },
  fileStorage: browserFileStorage,
  temporaryFiles: browserTemporaryFiles,
  filePicker: browserFilePicker,
  fileSharing: browserFileSharing,
  pushGateway: recordingPushGateway,
  codeScanner: browserCodeScanner,
  deviceUnlock: {
    isAvailable: async () => true,
    authenticateUser: async (prompt) => window.confirm(prompt),
  },
  // An end-to-end test calls it on the window, in place of the system.
  registerBackgroundTask: (runBackgroundTask) => Object.assign(window, { runBackgroundTask }),
  hideInAppSwitcher: () => () => undefined,
  setNativeColorScheme: () => undefined,
  openSystemSettings: async () => grantAllPermissions(),
  DateTimePicker: BrowserDateTimePicker,
  SheetTextInput: TextInput,
};

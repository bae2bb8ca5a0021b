import type { DeviceAdapters } from "@/device/adapters";
import { TextInput } from "react-native";

import { BrowserDateTimePicker } from "./date-time-picker";
import { browserFileStorage } from "./file-storage";

import "./preview.css";

export const browserAdapters: DeviceAdapters = {
  // sessionStorage stands in for the keychain; localStorage and the cache hold what a disk would.
  secureStore: {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async (key) => sessionStorage.removeItem(key),
  },
  fileStorage: browserFileStorage,
  deviceUnlock: {
    isAvailable: async () => true,
    authenticateUser: async (prompt) => window.confirm(prompt),
  },
  DateTimePicker: BrowserDateTimePicker,
  SheetTextInput: TextInput,
};

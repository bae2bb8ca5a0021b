import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { openSettings } from "expo-linking";
import { Appearance } from "react-native";

import type { DeviceAdapters } from "@/device/adapters";
import { hideInAppSwitcher } from "@/device/app-switcher";
import { registerBackgroundTask } from "@/device/background-task";
import { phoneCodeScanner } from "@/device/code-scanner";
import { PhoneDateTimePicker } from "@/device/date-time-picker";
import { phoneDeviceUnlock } from "@/device/device-unlock";
import { phoneFilePicker } from "@/device/file-picker";
import { phoneFileSharing } from "@/device/file-sharing";
import { phoneFileStorage } from "@/device/file-storage";
import { phonePushGateway } from "@/device/push-gateway";
import { phoneSecureStore } from "@/device/secure-store";
import { phoneTemporaryFiles } from "@/device/temporary-files";

export const phoneAdapters: DeviceAdapters = {
  secureStore: phoneSecureStore,
  fileStorage: phoneFileStorage,
  temporaryFiles: phoneTemporaryFiles,
  filePicker: phoneFilePicker,
  fileSharing: phoneFileSharing,
  pushGateway: phonePushGateway,
  codeScanner: phoneCodeScanner,
  deviceUnlock: phoneDeviceUnlock,
  registerBackgroundTask,
  hideInAppSwitcher,
  setNativeColorScheme: Appearance.setColorScheme,
  openSystemSettings: openSettings,
  DateTimePicker: PhoneDateTimePicker,
  SheetTextInput: BottomSheetTextInput,
};

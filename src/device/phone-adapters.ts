import { BottomSheetTextInput } from "@gorhom/bottom-sheet";

import type { DeviceAdapters } from "@/device/adapters";
import { PhoneDateTimePicker } from "@/device/date-time-picker";
import { phoneDeviceUnlock } from "@/device/device-unlock";
import { phoneFileStorage } from "@/device/file-storage";
import { phoneSecureStore } from "@/device/secure-store";

export const phoneAdapters: DeviceAdapters = {
  secureStore: phoneSecureStore,
  fileStorage: phoneFileStorage,
  deviceUnlock: phoneDeviceUnlock,
  DateTimePicker: PhoneDateTimePicker,
  SheetTextInput: BottomSheetTextInput,
};

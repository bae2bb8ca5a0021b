import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Language } from "@/api/generated/api.schemas";
import type { ColorScheme } from "@/constants/theme";

export type ThemePreference = ColorScheme | "system";
export type DeviceType = "personal" | "shared";

interface Settings {
  language: Language;
  theme: ThemePreference;
  /** Null until the signed-in person answers. Only a personal phone unlocks without a code. */
  deviceType: DeviceType | null;
  /** Anyone who holds an unlocked phone can change `deviceType`, so the next code confirms it. */
  isDeviceTypeUnconfirmed: boolean;
  /** The address that the user entered, in a build without one. */
  serverUrl: string | null;
}

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({
      language: getLocales()[0].languageCode === "tr" ? "tr" : "en",
      theme: "system",
      deviceType: null,
      isDeviceTypeUnconfirmed: false,
      serverUrl: null,
    }),
    {
      name: "settings",
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

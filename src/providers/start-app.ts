import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadAsync } from "expo-font";

import { apiStore } from "@/api/client";
import { i18n } from "@/locales/i18n";
import type { SessionActions } from "@/stores/session-store";
import { useSettingsStore } from "@/stores/settings-store";

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

/** Everything that must finish before the splash screen hides. */
export async function startApp(
  apiUrl: string | undefined,
  { restoreSession }: SessionActions,
): Promise<void> {
  await Promise.all([
    loadAsync({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold }),
    useSettingsStore.persist.rehydrate(),
  ]);
  const baseUrl = apiUrl ?? useSettingsStore.getState().serverUrl ?? "";
  apiStore.setState({ baseUrl, isBaseUrlFixed: apiUrl !== undefined });
  if (baseUrl) await restoreSession();
}

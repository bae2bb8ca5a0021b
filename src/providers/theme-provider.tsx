import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
} from "react";
import { useColorScheme as useSystemColorScheme, View } from "react-native";

import { type ColorScheme, THEME_COLORS, type ThemeColors } from "@/constants/theme";
import { useDevice } from "@/providers/device-provider";
import { useSettingsStore } from "@/stores/settings-store";

const CSS_VARIABLES = { light: vars(THEME_COLORS.light), dark: vars(THEME_COLORS.dark) };
const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useColorScheme()];
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { setNativeColorScheme } = useDevice();
  const preference = useSettingsStore((state) => state.theme);
  const systemScheme = useSystemColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = preference === "system" ? systemScheme : preference;

  useEffect(() => {
    setNativeColorScheme(preference === "system" ? "unspecified" : preference);
  }, [setNativeColorScheme, preference]);

  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[colorScheme].surface);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <View className="flex-1 bg-surface" style={CSS_VARIABLES[colorScheme]} testID="app-root">
        {children}
      </View>
    </ColorSchemeContext>
  );
}

import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
} from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { ReactElement } from "react";

import { RootStack } from "@/navigation/root-stack";
import { useColorScheme, useThemeColors } from "@/providers/theme-provider";

const Navigation = createStaticNavigation(RootStack);

/** SessionGate handles the link of a sign-in mail, which would otherwise open "Not found". */
const getStateFromScreenPath: typeof getStateFromPath = (path, options) =>
  /^\/?sign-in\b/.test(path) ? undefined : getStateFromPath(path, options);

// With initialRouteName, a deep link opens above the tabs and its back button leads to them.
const LINKING = {
  enabled: true,
  prefixes: [createURL("/")],
  config: { initialRouteName: "Tabs" },
  getStateFromPath: getStateFromScreenPath,
};

export function AppNavigation(): ReactElement {
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: useThemeColors().surface },
  };
  return <Navigation theme={theme} linking={LINKING} documentTitle={{ enabled: false }} />;
}

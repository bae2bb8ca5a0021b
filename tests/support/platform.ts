import { Platform } from "react-native";

/** Declares tests only under the Jest preset of `platform`. */
export function describePlatform(platform: "ios" | "android", declareTests: () => void) {
  if (Platform.OS === platform) describe(platform, declareTests);
}

import { Platform } from "react-native";

/** Both keyboards have a minus sign, which the decimal pad lacks. */
export const READING_INPUT_PROPS = {
  keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
  autoCorrect: false,
} as const;

import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

export function hideInAppSwitcher(): () => void {
  if (Platform.OS === "ios") {
    void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    return () => void disableAppSwitcherProtectionAsync();
  }
  // Android has one window flag, FLAG_SECURE, for both the app switcher and screenshots.
  void preventScreenCaptureAsync();
  // The call rejects if the activity, and with it the flag, is already destroyed.
  return () => void allowScreenCaptureAsync().catch(() => undefined);
}

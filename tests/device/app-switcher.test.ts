import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { hideInAppSwitcher } from "@/device/app-switcher";

jest.mock("expo-screen-capture");

// The library's app switcher functions exist only on iOS.
const [enableProtection, disableProtection] =
  Platform.OS === "ios"
    ? [
        ScreenCapture.enableAppSwitcherProtectionAsync,
        ScreenCapture.disableAppSwitcherProtectionAsync,
      ]
    : [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync];

afterEach(() => jest.clearAllMocks());

test("hiding enables the platform's protection", () => {
  hideInAppSwitcher();

  expect(enableProtection).toHaveBeenCalledTimes(1);
});

test("the returned function disables the protection", () => {
  jest.mocked(disableProtection).mockResolvedValue();
  const stopHiding = hideInAppSwitcher();

  stopHiding();

  expect(disableProtection).toHaveBeenCalledTimes(1);
});

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { phoneDeviceUnlock } from "@/device/device-unlock";

jest.mock("expo-local-authentication");

test.each([
  ["NONE", false],
  ["SECRET", true],
  ["BIOMETRIC_STRONG", true],
] as const)("with the security level %s, isAvailable is %s", async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await phoneDeviceUnlock.isAvailable()).toBe(expected);
});

test.each([
  [{ success: true }, true],
  [{ success: false, error: "user_cancel" }, false],
] as const)("with the result %j, authenticateUser is %s", async (result, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await phoneDeviceUnlock.authenticateUser("Unlock Koridor")).toBe(expected);
});

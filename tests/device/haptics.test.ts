import { impactAsync } from "expo-haptics";

import { playCommitHaptic } from "@/device/haptics";

jest.mock("expo-haptics");

test("a commit plays a light impact", () => {
  jest.mocked(impactAsync).mockResolvedValue();

  playCommitHaptic();

  expect(impactAsync).toHaveBeenCalledWith("light");
});

import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";

import { phoneFileSharing } from "@/device/file-sharing";

import { describePlatform } from "../support/platform";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.useFakeTimers();

const CONTENT = {
  name: "Nöbet listesi (Şubat).pdf",
  mimeType: "application/pdf",
  bytes: Uint8Array.of(1),
};

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

afterEach(() => jest.clearAllMocks());

test("a shared file keeps its name", async () => {
  await phoneFileSharing.shareFile(CONTENT);

  expect(getSharedFile().name).toBe("Nöbet listesi (Şubat).pdf");
});

test("the plaintext copy is deleted within 5 minutes", async () => {
  await phoneFileSharing.shareFile(CONTENT);

  jest.advanceTimersByTime(5 * 60_000);

  expect(getSharedFile().exists).toBe(false);
});

describePlatform("ios", () => {
  test("opening a file shows the share sheet", async () => {
    await phoneFileSharing.openFile(CONTENT);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});

describePlatform("android", () => {
  test("the receiving app can still read the copy after a minute", async () => {
    await phoneFileSharing.shareFile(CONTENT);

    jest.advanceTimersByTime(60_000);

    expect(getSharedFile().exists).toBe(true);
  });

  test("opening a file starts a view intent with read permission", async () => {
    jest.mocked(startActivityAsync).mockResolvedValue({ resultCode: 0 });

    await phoneFileSharing.openFile(CONTENT);

    expect(startActivityAsync).toHaveBeenCalledWith(
      "android.intent.action.VIEW",
      expect.objectContaining({ type: "application/pdf", flags: 1 }),
    );
  });

  test("a file that no app views goes to the share sheet", async () => {
    jest.mocked(startActivityAsync).mockRejectedValue(new Error("No Activity found"));

    await phoneFileSharing.openFile(CONTENT);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});

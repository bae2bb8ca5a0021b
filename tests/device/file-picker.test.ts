import { getDocumentAsync } from "expo-document-picker";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { phoneFilePicker } from "@/device/file-picker";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const { pickFiles } = phoneFilePicker;
const CANCELLED = { canceled: true, assets: null } as const;

function mockCameraPermission(status: PermissionStatus) {
  const granted = status === PermissionStatus.GRANTED;
  jest
    .mocked(requestCameraPermissionsAsync)
    .mockResolvedValue({ status, granted, canAskAgain: granted, expires: "never" });
}

beforeEach(() => {
  mockCameraPermission(PermissionStatus.GRANTED);
  jest.mocked(launchCameraAsync).mockResolvedValue(CANCELLED);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);
});

test.each(["camera", "library", "documents"] as const)(
  "cancelling %s picks nothing",
  async (source) => {
    expect(await pickFiles(source, { maxCount: 1 })).toEqual([]);
  },
);

test("a storage permission denied while the camera launches is reported", async () => {
  jest.mocked(launchCameraAsync).mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });

  expect(await pickFiles("camera", { maxCount: 1 })).toBe("permission_denied");
});

test("a denied camera permission is reported", async () => {
  mockCameraPermission(PermissionStatus.DENIED);

  expect(await pickFiles("camera", { maxCount: 1 })).toBe("permission_denied");
});

test("a camera photo without a file name gets one", async () => {
  const assets = [{ uri: "file:///1.jpg", fileName: null, width: 4032, height: 3024 }];
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets });

  expect(await pickFiles("camera", { maxCount: 1 })).toEqual([
    { uri: "file:///1.jpg", name: "photo.jpg", mimeType: "image/jpeg", isImage: true },
  ]);
});

test("the library limits the selection to maxCount", async () => {
  await pickFiles("library", { maxCount: 3 });

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test.each([
  ["image/heic", { mimeType: "image/heic", isImage: true }],
  ["image/svg+xml", { mimeType: "image/svg+xml", isImage: false }],
  [undefined, { mimeType: "application/octet-stream", isImage: false }],
])("a document of type %s is %j", async (mimeType, expected) => {
  const assets = [{ uri: "file:///1", name: "scan", mimeType, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await pickFiles("documents", { maxCount: 1 })).toMatchObject([expected]);
});

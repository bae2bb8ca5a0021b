import { type Directory, File, Paths } from "expo-file-system";

import { phoneTemporaryFiles } from "@/device/temporary-files";

const CONTENT = { name: "Plan.pdf", mimeType: "application/pdf", bytes: Uint8Array.of(1, 2) };

function createFile(root: Directory, ...segments: string[]) {
  const file = new File(root, ...segments);
  file.create({ intermediates: true });
  return file;
}

function getPartFile(part: Blob) {
  return new File((part as unknown as { uri: string }).uri);
}

test("a form part names a file with the content, and its type", async () => {
  const sent = await phoneTemporaryFiles.sendAsFormPart(CONTENT, async (part) => ({
    type: part.type,
    bytes: await getPartFile(part).bytes(),
  }));

  expect(sent).toEqual({ type: "application/pdf", bytes: Uint8Array.of(1, 2) });
});

test("the file of a form part is deleted after a failed request", async () => {
  const send = jest.fn().mockRejectedValue(new Error("Network Error"));

  await expect(phoneTemporaryFiles.sendAsFormPart(CONTENT, send)).rejects.toThrow("Network Error");

  expect(getPartFile(send.mock.calls[0][0]).exists).toBe(false);
});

test.each(["PlaintextCopies", "DocumentPicker", "ImageManipulator", "ImagePicker"])(
  "deleteAllFiles empties the cache directory %s",
  async (directoryName) => {
    const file = createFile(Paths.cache, directoryName, "photo.jpg");

    await phoneTemporaryFiles.deleteAllFiles();

    expect(file.exists).toBe(false);
  },
);

test.each([
  { rootName: "cache", expectedExists: false },
  { rootName: "document", expectedExists: true },
] as const)(
  "deleteFile deletes only cached copies: $rootName",
  async ({ rootName, expectedExists }) => {
    const file = createFile(Paths[rootName], "photo.jpg");

    await phoneTemporaryFiles.deleteFile(file.uri);

    expect(file.exists).toBe(expectedExists);
  },
);

import { deleteCachedFiles, loadFileBytes, prefetchThumbnails } from "@/offline/files/file-access";
import { addCacheEntry } from "@/offline/files/file-cache";

import { createHttpError, mockApi } from "../../support/fake-api";
import { openTestSession } from "../../support/user-session";

function mockDownloads() {
  const handleDownload = jest.fn(() => Uint8Array.of(1, 2, 3).buffer);
  mockApi({
    "GET /files/photo": handleDownload,
    "GET /files/hidden": (request) => Promise.reject(createHttpError(request, 403, "forbidden")),
  });
  return handleDownload;
}

test("a file is downloaded once, also across a restart", async () => {
  const handleDownload = mockDownloads();
  const session = await openTestSession();
  await loadFileBytes(session, "photo", "original");
  await session.close();

  await loadFileBytes(await openTestSession(session.adapters), "photo", "original");

  expect(handleDownload).toHaveBeenCalledTimes(1);
});

test("a download succeeds on a full disk", async () => {
  mockDownloads();
  const session = await openTestSession();
  jest.spyOn(session.adapters.fileStorage, "writeFile").mockRejectedValue(new Error("ENOSPC"));

  expect(await loadFileBytes(session, "photo", "original")).toEqual(Uint8Array.of(1, 2, 3));
});

test("the oldest file is evicted above 200 MB", async () => {
  const session = await openTestSession();

  for (const storageName of ["file-1", "file-2", "file-3"]) {
    await session.storage.writeFile(storageName, Uint8Array.of(1));
    await addCacheEntry(session, { storageName, sizeBytes: 80_000_000 });
  }

  expect(await session.storage.listFiles("file-")).toEqual(["file-2", "file-3"]);
});

test("a prefetch continues after a forbidden file", async () => {
  mockDownloads();
  const session = await openTestSession();

  await prefetchThumbnails(session, ["hidden", "photo"]);

  expect(await session.storage.listFiles("file-")).toEqual(["file-photo-thumbnail"]);
});

test("deleting a cached file deletes both variants", async () => {
  mockDownloads();
  const session = await openTestSession();
  await loadFileBytes(session, "photo", "thumbnail");
  await loadFileBytes(session, "photo", "original");

  await deleteCachedFiles(session, ["photo"]);

  expect(await session.storage.listFiles("file-")).toEqual([]);
});

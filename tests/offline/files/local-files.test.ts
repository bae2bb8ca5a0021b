import { waitFor } from "@testing-library/react-native";

import { createFakeAdapters } from "../../support/fake-adapters";
import { getFakeAdapters, importDocument } from "../../support/files";
import { openTestSession } from "../../support/user-session";

test("a file of exactly 20 MB is accepted", async () => {
  const file = await importDocument(await openTestSession(), new Uint8Array(20_971_520));

  expect(file.sizeBytes).toBe(20_971_520);
});

test.each([
  [20_971_521, "file_too_large"],
  [0, "file_empty"],
])("a file of %d bytes is rejected with %s", async (sizeBytes, code) => {
  const session = await openTestSession();

  await expect(importDocument(session, new Uint8Array(sizeBytes))).rejects.toMatchObject({ code });
});

test("a picked file leaves neither its name nor its content in plaintext", async () => {
  const session = await openTestSession();

  await importDocument(session);

  const { files, temporaryFilesByUri } = getFakeAdapters(session);
  const diskContent = Buffer.concat([...files.values(), ...temporaryFilesByUri.values()]);
  expect(diskContent.toString("latin1")).not.toMatch(/roster/i);
});

test("a picked file that was never queued is deleted at the next start", async () => {
  const session = await openTestSession();
  await importDocument(session);
  await session.close();

  const { storage } = await openTestSession(session.adapters);

  await waitFor(async () => expect(await storage.listFiles("file-")).toEqual([]));
});

test("plaintext copies that a crash left are deleted at the next start", async () => {
  const adapters = createFakeAdapters();
  adapters.temporaryFilesByUri.set("file:///export.csv", Uint8Array.of(1));

  await openTestSession(adapters);

  await waitFor(() => expect(adapters.temporaryFilesByUri.size).toBe(0));
});

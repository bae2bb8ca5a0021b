import { File, Paths } from "expo-file-system";

import { phoneFileStorage } from "@/device/file-storage";

const { writeFile, readFile, listFiles, deleteFile, deleteDirectory } = phoneFileStorage;

async function writeToFullDisk(name: string) {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("ENOSPC");
  });
  await expect(writeFile("user", name, Uint8Array.of(2))).rejects.toThrow("ENOSPC");
}

afterEach(() => deleteDirectory("user"));

test("a second write replaces the content", async () => {
  await writeFile("user", "tasks", Uint8Array.of(1, 1, 1));
  await writeFile("user", "tasks", Uint8Array.of(2));

  expect(await readFile("user", "tasks")).toEqual(Uint8Array.of(2));
});

test("a failed write leaves the previous content", async () => {
  await writeFile("user", "tasks", Uint8Array.of(1));

  await writeToFullDisk("tasks");

  expect(await readFile("user", "tasks")).toEqual(Uint8Array.of(1));
});

test("a partial file is not listed", async () => {
  await writeFile("user", "tasks", Uint8Array.of(1));

  await writeToFullDisk("shifts");

  expect(await listFiles("user")).toEqual(["tasks"]);
});

test("a failed write frees the space of its partial file", async () => {
  await writeToFullDisk("shifts");

  expect(new File(Paths.document, "user", "partial-shifts").exists).toBe(false);
});

test("a deleted file reads as null", async () => {
  await writeFile("user", "tasks", Uint8Array.of(1));

  await deleteFile("user", "tasks");

  expect(await readFile("user", "tasks")).toBeNull();
});

test("a deleted directory lists no files", async () => {
  await writeFile("user", "tasks", Uint8Array.of(1));

  await deleteDirectory("user");

  expect(await listFiles("user")).toEqual([]);
});

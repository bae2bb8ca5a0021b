import type { DirectoryUpdate } from "@/api/generated/api.schemas";
import { applyDirectoryUpdate, createDirectoryData } from "@/lib/directory/directory-data";

import { buildDirectoryUpdate, buildStaff, DIRECTORY_DATA } from "../../support/directory";

function applyUpdates(...updates: Partial<DirectoryUpdate>[]) {
  return updates
    .map((update) => buildDirectoryUpdate(update))
    .reduce(applyDirectoryUpdate, DIRECTORY_DATA);
}

function buildRename(version: number, staffId: string, fullName: string) {
  return { afterVersion: version - 1, version, staff: [buildStaff(staffId, { fullName })] };
}

function listNames(...updates: Partial<DirectoryUpdate>[]) {
  return applyUpdates(...updates).staff.map(({ fullName }) => fullName);
}

test("a downloaded team lists the staff whose entries name it", () => {
  const entries = [
    { ...buildStaff("nurse"), teamIds: [] },
    { ...buildStaff("colleague"), teamIds: ["team"] },
  ];

  expect(createDirectoryData(DIRECTORY_DATA, entries).teams[0]?.memberIds).toEqual(["colleague"]);
});

test("a team id that the downloaded directory lacks is ignored", () => {
  const entries = [{ ...buildStaff("nurse"), teamIds: ["new-team"] }];

  expect(createDirectoryData(DIRECTORY_DATA, entries).teams.map(({ id }) => id)).toEqual(["team"]);
});

test("a renamed person moves to their position in Turkish order", () => {
  expect(listNames(buildRename(2, "nurse", "Çiğdem Ak"))).toEqual([
    "Ayşe Yıldırım",
    "Çiğdem Ak",
    "Elif Kaya",
    "Mert Demir",
    "Okan Koç",
  ]);
});

test("a deleted team is removed", () => {
  expect(applyUpdates({ deletedIds: ["team"] }).teams).toEqual([]);
});

test("the facility is replaced", () => {
  const facility = { ...DIRECTORY_DATA.facility, currency: "EUR" };

  expect(applyUpdates({ facility }).facility.currency).toBe("EUR");
});

test.each([
  [1, 3],
  [2, 1],
])("an update from version %i to 3 leaves version 1 at %i", (afterVersion, expectedVersion) => {
  expect(applyUpdates({ afterVersion, version: 3 }).version).toBe(expectedVersion);
});

test("an older update does not replace a newer record", () => {
  const names = listNames(buildRename(3, "nurse", "Newer"), buildRename(2, "nurse", "Older"));

  expect(names).toContain("Newer");
});

test("an older update still applies to another record", () => {
  const names = listNames(buildRename(3, "nurse", "Newer"), buildRename(2, "colleague", "Older"));

  expect(names).toContain("Older");
});

import {
  buildDirectoryRows,
  buildSearchIndex,
  searchStaff,
  type StaffFilter,
} from "@/lib/staff/directory-rows";

import { buildStaff } from "../../support/directory";
import { buildStaffDirectory } from "../../support/staff";

const directory = buildStaffDirectory(
  buildStaff("ismail", { fullName: "İsmail Polat", title: "Hemşire" }),
  buildStaff("deniz", { fullName: "Deniz IŞIK", departmentId: "dialysis", joinedAt: null }),
  buildStaff("okan", { fullName: "Okan Koç", departmentId: null, roles: ["technician"] }),
  buildStaff("sule", { fullName: "Şule Ak", departmentId: "paediatrics" }),
  buildStaff("deactivated", { isActive: false }),
  buildStaff("anonymized", { fullName: "", isActive: false, isAnonymized: true }),
);

function findStaffIds(search: string, filter: Partial<StaffFilter> = {}) {
  const index = buildSearchIndex(directory);
  return searchStaff(index, { status: "active", ...filter }, search).map(({ id }) => id);
}

test.each([
  ["ism", "ismail"],
  ["ışık", "deniz"],
  ["SULE", "sule"],
  [" polat  ismail ", "ismail"],
  ["hemsire yogun", "ismail"],
])("the search %j finds %s", (search, expectedId) => {
  expect(findStaffIds(search)).toEqual([expectedId]);
});

test.each<[Partial<StaffFilter>, string[]]>([
  [{}, ["deniz", "ismail", "okan", "sule"]],
  [{ status: "invited" }, ["deniz"]],
  [{ status: "deactivated" }, ["deactivated"]],
  [{ role: "technician" }, ["okan"]],
  [{ departmentId: "paediatrics" }, ["sule"]],
  [{ departmentId: null }, ["okan"]],
])("the filter %j lists %j", (filter, expectedIds) => {
  expect(findStaffIds("", filter)).toEqual(expectedIds);
});

test("the user's department comes first and staff without a department last", () => {
  const rows = buildDirectoryRows(directory.activeStaff, directory);

  expect(rows.filter((row) => row.kind === "department").map((row) => row.departmentId)).toEqual([
    "department",
    "paediatrics",
    "dialysis",
    null,
  ]);
});

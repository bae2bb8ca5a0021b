import type { Directory } from "@/lib/directory/directory";
import { listEmptiedTeams, listSoleDepartments, listSoleTeams } from "@/lib/staff/vacancies";

import { buildStaff, buildTestDirectory } from "../../support/directory";

function buildDirectoryWith(staffIds: string[]): Directory {
  const directory = buildTestDirectory("nurse");
  return {
    ...directory,
    teams: [{ id: "team", departmentId: "ward", name: "", isArchived: false, memberIds: staffIds }],
    departments: [{ ...directory.departments[0]!, managerIds: staffIds }],
    getStaff: (id) => buildStaff(id!, { isActive: id !== "deactivated" }),
  };
}

describe.each([listSoleTeams, listSoleDepartments])("%p", (listSoleRecords) => {
  test.each([
    [["nurse"], 1],
    [["nurse", "deactivated"], 1],
    [["nurse", "colleague"], 0],
    [["deactivated"], 0],
  ])("with %j lists %i for the nurse", (staffIds, expectedCount) => {
    expect(listSoleRecords("nurse", buildDirectoryWith(staffIds))).toHaveLength(expectedCount);
  });
});

test.each([
  [["nurse", "colleague", "deactivated"], 1],
  [["nurse", "manager"], 0],
  [[], 0],
])("a team of %j counts %i as emptied when two people move", (staffIds, expectedCount) => {
  const teams = listEmptiedTeams(["nurse", "colleague"], buildDirectoryWith(staffIds));

  expect(teams).toHaveLength(expectedCount);
});

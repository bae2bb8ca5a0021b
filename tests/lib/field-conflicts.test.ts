import { listConflictingFields } from "@/lib/field-conflicts";

test.each([
  ["mine", "theirs", ["title"]],
  ["mine", "initial", []],
  ["initial", "theirs", []],
  ["same", "same", []],
])("editing a title to %s while it became %s conflicts in %j", (edited, current, expected) => {
  expect(
    listConflictingFields({ title: "initial" }, { title: edited }, { title: current }),
  ).toEqual(expected);
});

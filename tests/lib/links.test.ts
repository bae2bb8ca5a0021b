import { getLinkPath } from "@/lib/links";

test.each([
  ["https://koridor.example.org/open/tasks/1", "tasks/1"],
  ["https://other.example.org:8443/open/shifts?week=2027-01-18#a", "shifts?week=2027-01-18#a"],
  [" koridor://assets/7\n", "assets/7"],
  ["https://koridor.example.org/tasks/1", null],
  ["https://example.org/?next=/open/tasks/1", null],
  ["DEF-0042", null],
])("the path of %j is %j", (url, expectedPath) => {
  expect(getLinkPath(url)).toBe(expectedPath);
});

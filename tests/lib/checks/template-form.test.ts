import type { ShiftTypeRead } from "@/api/generated/api.schemas";
import {
  buildTemplateFormValues,
  buildTemplatePayload,
  selectDefaultShiftTypeIds,
} from "@/lib/checks/template-form";

function buildType(id: string, weekdayHeadcounts = [1, 1, 1, 1, 1, 1, 1]) {
  const [startTime, endTime] = id.split("-");
  return { id, startTime, endTime, weekdayHeadcounts } as ShiftTypeRead;
}

test("the default shift types leave out a 24-hour duty that overlaps the others", () => {
  const types = ["08:00-08:00", "08:00-16:00", "16:00-08:00"].map((id) => buildType(id));

  expect(selectDefaultShiftTypeIds(types)).toEqual(["08:00-16:00", "16:00-08:00"]);
});

test("the default shift types include a duty that runs only on the other days", () => {
  const types = [
    buildType("08:00-16:00", [1, 1, 1, 1, 1, 0, 0]),
    buildType("08:00-08:00", [0, 0, 0, 0, 0, 1, 1]),
  ];

  expect(selectDefaultShiftTypeIds(types)).toEqual(["08:00-16:00", "08:00-08:00"]);
});

test("a department without shift types repeats daily", () => {
  expect(buildTemplatePayload(buildTemplateFormValues({}, [])).schedule).toEqual({
    kind: "weekly",
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startTime: "08:00",
  });
});

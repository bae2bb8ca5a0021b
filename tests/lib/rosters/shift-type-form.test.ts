import { suggestShiftTimes } from "@/lib/rosters/shift-type-form";

function buildType(startTime: string, endTime: string, isArchived = false) {
  return { startTime, endTime, isArchived };
}

test("a second type covers the rest of the day", () => {
  expect(suggestShiftTimes([buildType("08:00", "16:00")])).toEqual({
    startTime: "16:00",
    endTime: "08:00",
  });
});

test("a new type fills the gap between two others", () => {
  expect(suggestShiftTimes([buildType("08:00", "16:00"), buildType("23:00", "08:00")])).toEqual({
    startTime: "16:00",
    endTime: "23:00",
  });
});

test("nothing is suggested for a day that is covered", () => {
  const shiftTypes = [buildType("08:00", "16:00"), buildType("16:00", "08:00")];

  expect(suggestShiftTimes(shiftTypes)).toBeUndefined();
});

test("an archived type is ignored", () => {
  expect(suggestShiftTimes([buildType("08:00", "16:00", true)])).toBeUndefined();
});

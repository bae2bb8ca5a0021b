import { buildExcerpt, findMatchRanges } from "@/lib/text-ranges";

test.each([
  ["İLAÇ ve ilaç", "ilac", ["İLAÇ", "ilaç"]],
  ["🙂 s\u0327arj bitti", "şarj", ["s\u0327arj"]],
  ["Pump 12", "valve", []],
])("in %j, %j matches %j", (text, search, expectedTexts) => {
  const ranges = findMatchRanges(text, search);

  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedTexts);
});

test("an excerpt starts at a word shortly before the match", () => {
  const text = "The night team reported that during the long handover the generator stopped";

  expect(buildExcerpt(text, "generator")).toBe("…during the long handover the generator stopped");
});

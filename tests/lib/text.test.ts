import { compareNames, getInitials, matchesSearch, normalizeSearchText } from "@/lib/text";

import FOLDING_CASES from "../../test-cases/search-folding.json";

test.each(FOLDING_CASES)("search folding: $name", ({ text, expected }) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test("a search folds both the term and the text", () => {
  expect(matchesSearch("ışı", "IŞIK")).toBe(true);
});

test("a search does not match other text", () => {
  expect(matchesSearch("ism", "Elif")).toBe(false);
});

test("names sort by the Turkish alphabet", () => {
  expect(["İpek", "Zeynep", "Çetin", "Işıl", "Cuma"].sort(compareNames)).toEqual([
    "Cuma",
    "Çetin",
    "Işıl",
    "İpek",
    "Zeynep",
  ]);
});

test("initials come from the first and the last name", () => {
  expect(getInitials("İsmail Can Öz")).toBe("İÖ");
});

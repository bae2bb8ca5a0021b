import { compareNames, getInitials, matchesSearch } from "@/lib/text";

test.each([
  ["ism", "İsmail"],
  ["ışık", "IŞIK"],
  ["GOKCE", "Gökçe"],
])("%s finds %s", (search, text) => {
  expect(matchesSearch(search, text)).toBe(true);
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

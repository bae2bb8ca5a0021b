import { completeMention, listMentionedIds, listMentionSuggestions } from "@/lib/chat/mentions";

const MEMBERS = [
  { id: "ali", fullName: "Ali Can" },
  { id: "canbaz", fullName: "Ali Canbaz" },
  { id: "ipek", fullName: "İpek Işık" },
];

test.each([
  ["@Ali Can, please call", ["ali"]],
  ["@Ali Canbaz please call", ["canbaz"]],
  ["@ipek isik and @Ali Can", ["ali", "ipek"]],
  ["Ali Can has the key", []],
])("%j mentions %j", (text, expectedIds) => {
  expect(listMentionedIds(text, MEMBERS)).toEqual(expectedIds);
});

test.each([
  ["Hello @", ["ali", "canbaz", "ipek"]],
  ["Hello @isi", ["ipek"]],
  ["Write to ward@", []],
  ["@İpek Işık ", []],
])("%j suggests %j", (text, expectedIds) => {
  expect(listMentionSuggestions(text, MEMBERS).map(({ id }) => id)).toEqual(expectedIds);
});

test("choosing a suggestion completes the name", () => {
  expect(completeMention("Hello @isi", MEMBERS[2]!)).toBe("Hello @İpek Işık ");
});

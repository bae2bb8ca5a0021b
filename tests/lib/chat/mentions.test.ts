import {
  completeMention,
  listMentionSuggestions,
  pruneSelectedIds,
  resolveMentions,
} from "@/lib/chat/mentions";

const MEMBERS = [
  { id: "ali", fullName: "Ali Can" },
  { id: "canbaz", fullName: "Ali Canbaz" },
  { id: "ipek", fullName: "İpek Işık" },
];
const NAMESAKES = [...MEMBERS, { id: "namesake", fullName: "Ali Can" }];

test.each([
  ["@Ali Can, please call", ["ali"]],
  ["@Ali Canbaz please call", ["canbaz"]],
  ["@ipek isik and @Ali Can", ["ipek", "ali"]],
  ["Ali Can has the key", []],
])("%j mentions %j", (text, expectedIds) => {
  expect(resolveMentions(text, MEMBERS, []).mentionedIds).toEqual(expectedIds);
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

test.each([
  ["@Ali Can", ["namesake"], ["namesake"]],
  ["@Ali Can and @Ali Can", ["namesake", "ali"], ["namesake", "ali"]],
  ["@Ali Can and @Ali Can", ["ali", "ali"], ["ali"]],
  ["@Ali Can", [], []],
])("among namesakes, %j with %j selected mentions %j", (text, selectedIds, expectedIds) => {
  expect(resolveMentions(text, NAMESAKES, selectedIds).mentionedIds).toEqual(expectedIds);
});

test("a name that begins another's is not mentioned with it", () => {
  const members = [...MEMBERS, { id: "longer", fullName: "Ali Can Öz" }];

  expect(resolveMentions("@Ali Can Öz", members, []).mentionedIds).toEqual(["longer"]);
});

test("a shared name without a selection lists its members", () => {
  const { ambiguousMembers } = resolveMentions("@ali can, call", NAMESAKES, []);

  expect(ambiguousMembers.map(({ id }) => id)).toEqual(["ali", "namesake"]);
});

test.each([
  ["Hello @Ali Can", ["ali"], ["ali"]],
  ["@Ali Ca @İpek Işık", ["ali", "ipek"], ["ipek"]],
  ["@Ali Can", ["ali", "namesake"], []],
])("%j keeps of the selections %j only %j", (text, selectedIds, expectedIds) => {
  expect(pruneSelectedIds(text, NAMESAKES, selectedIds)).toEqual(expectedIds);
});

import type { StaffRead } from "@/api/generated/api.schemas";
import { normalizeSearchText } from "@/lib/text";
import { findMatchRanges, type TextRange } from "@/lib/text-ranges";

type Member = Pick<StaffRead, "id" | "fullName">;

const TYPED_MENTION_PATTERN = /(?:^|\s)@([^@\n]{0,40})$/;

/** A mention is "@" and a full name, so a draft needs nothing but its text. */
export function findMentionRanges(text: string, { fullName }: Member): TextRange[] {
  const isLetter = (character = ""): boolean => character.toLowerCase() !== character.toUpperCase();
  return findMatchRanges(text, `@${fullName}`).filter(
    ({ end }) => fullName !== "" && !isLetter(text[end]),
  );
}

export function listMentionedIds(text: string, members: Member[]): string[] {
  if (!text.includes("@")) return [];
  return members.filter((member) => findMentionRanges(text, member).length > 0).map(({ id }) => id);
}

/** The members that the "@" being typed at the end of `text` may mean. */
export function listMentionSuggestions<T extends Member>(text: string, members: T[]): T[] {
  const typedName = text.match(TYPED_MENTION_PATTERN)?.[1];
  if (typedName === undefined) return [];
  const term = normalizeSearchText(typedName);
  return members.filter(({ fullName }) => ` ${normalizeSearchText(fullName)}`.includes(` ${term}`));
}

export function completeMention(text: string, { fullName }: Member): string {
  return `${text.slice(0, text.lastIndexOf("@"))}@${fullName} `;
}

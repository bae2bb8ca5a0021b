import type { StaffRead } from "@/api/generated/api.schemas";
import { normalizeSearchText } from "@/lib/text";
import { findMatchRanges, type TextRange } from "@/lib/text-ranges";

type Member = Pick<StaffRead, "id" | "fullName">;

interface ResolvedMentions<T> {
  mentionedIds: string[];
  /** The members who share the first mentioned name for which nobody was selected. */
  ambiguousMembers: T[];
}

const TYPED_MENTION_PATTERN = /(?:^|\s)@([^@\n]{0,40})$/;

/** A mention is "@" and a full name. */
export function findMentionRanges(text: string, { fullName }: Member): TextRange[] {
  const isLetter = (character = ""): boolean => character.toLowerCase() !== character.toUpperCase();
  return findMatchRanges(text, `@${fullName}`).filter(
    ({ end }) => fullName !== "" && !isLetter(text[end]),
  );
}

/** For each mention in `text`, the members with the longest name that matches it. */
function listMentionCandidates<T extends Member>(text: string, members: T[]): T[][] {
  if (!text.includes("@")) return [];
  const matches = members.flatMap((member) =>
    findMentionRanges(text, member).map((range) => ({ ...range, member })),
  );
  const starts = [...new Set(matches.map(({ start }) => start))];
  return starts
    .sort((first, second) => first - second)
    .map((start) => {
      const startMatches = matches.filter((match) => match.start === start);
      const maxEnd = Math.max(...startMatches.map(({ end }) => end));
      return startMatches.filter(({ end }) => end === maxEnd).map(({ member }) => member);
    });
}

/** Each of `selectedIds` resolves one mention. Any other resolves only if its name is unique. */
export function resolveMentions<T extends Member>(
  text: string,
  members: T[],
  selectedIds: string[],
): ResolvedMentions<T> {
  const unusedIds = [...selectedIds];
  const mentionedIds: string[] = [];
  let ambiguousMembers: T[] | undefined;
  for (const candidates of listMentionCandidates(text, members)) {
    const candidateIds = candidates.map(({ id }) => id);
    const index = unusedIds.findIndex((id) => candidateIds.includes(id));
    if (index >= 0) mentionedIds.push(...unusedIds.splice(index, 1));
    else if (candidates.length === 1) mentionedIds.push(...candidateIds);
    else ambiguousMembers ??= candidates;
  }
  return { mentionedIds: [...new Set(mentionedIds)], ambiguousMembers: ambiguousMembers ?? [] };
}

/**
 * Drops every selection of a name that `text` mentions less often than it was selected, because the
 * text does not show which of two equal names was deleted.
 */
export function pruneSelectedIds(text: string, members: Member[], selectedIds: string[]): string[] {
  if (selectedIds.length === 0) return selectedIds;
  const mentions = listMentionCandidates(text, members).map((list) => list.map(({ id }) => id));
  return selectedIds.filter((selectedId) => {
    const nameMentions = mentions.filter((candidateIds) => candidateIds.includes(selectedId));
    const selectionCount = selectedIds.filter((id) => nameMentions[0]?.includes(id)).length;
    return selectionCount > 0 && selectionCount <= nameMentions.length;
  });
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

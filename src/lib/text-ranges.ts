import { normalizeSearchText } from "@/lib/text";

export interface TextRange {
  start: number;
  end: number;
}

const EXCERPT_LEAD_LENGTH = 30;

/** Finds `search` in `text`, ignoring case and diacritics. */
export function findMatchRanges(text: string, search: string): TextRange[] {
  const term = normalizeSearchText(search.trim());
  if (term === "" || !normalizeSearchText(text).includes(term)) return [];
  // Folding can change a character's length, so each folded unit keeps its index in `text`.
  const foldedUnits = text.split("").map(normalizeSearchText);
  const indexes = foldedUnits.flatMap((unit, index) => unit.split("").map(() => index));
  const folded = foldedUnits.join("");
  const ranges: TextRange[] = [];
  for (
    let offset = folded.indexOf(term);
    offset >= 0;
    offset = folded.indexOf(term, offset + term.length)
  ) {
    ranges.push({ start: indexes[offset] ?? 0, end: indexes[offset + term.length] ?? text.length });
  }
  return ranges;
}

/** Shortens the start of `text`, so that the first match of `search` is on its first line. */
export function buildExcerpt(text: string, search: string): string {
  const singleLine = text.replace(/\s*\n\s*/g, " ");
  const matchStart = findMatchRanges(singleLine, search)[0]?.start ?? 0;
  if (matchStart <= EXCERPT_LEAD_LENGTH) return singleLine;
  const wordStart = singleLine.indexOf(" ", matchStart - EXCERPT_LEAD_LENGTH) + 1;
  return `…${singleLine.slice(wordStart > 0 && wordStart <= matchStart ? wordStart : matchStart)}`;
}

const turkishCollator = new Intl.Collator("tr");

export function compareNames(first: string, second: string): number {
  return turkishCollator.compare(first, second);
}

/** Removes case and diacritics, and treats I, İ, ı and i as one letter. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/ı/g, "i");
}

export function matchesSearch(search: string, ...texts: (string | null | undefined)[]): boolean {
  const term = search.trim();
  return term === "" || normalizeSearchText(texts.join(" ")).includes(normalizeSearchText(term));
}

export function getInitials(fullName: string): string {
  const [first = "", ...others] = fullName.trim().split(/\s+/);
  return [first, others.at(-1) ?? ""].map((word) => Array.from(word)[0] ?? "").join("");
}

/** Joins the non-empty parts of a secondary line. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

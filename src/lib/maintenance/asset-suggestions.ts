import type { AssetSuggestion } from "@/api/generated/api.schemas";
import { groupBy } from "@/lib/collections";
import { compareByRecency } from "@/lib/maintenance/sort-tickets";
import { isTicketOpen, type Ticket } from "@/lib/maintenance/ticket-rules";
import { matchesSearch, normalizeSearchText } from "@/lib/text";

const MAX_SUGGESTION_COUNT = 8;

export interface KnownAsset extends Pick<AssetSuggestion, "asset" | "category"> {
  openTicket: Pick<Ticket, "id" | "number" | "status"> | null;
}

export interface AssetMatches {
  /** Completions of the typed text, one for each asset. */
  suggestions: KnownAsset[];
  /** An open ticket for the asset that the typed text names, ignoring case and diacritics. */
  openTicket: KnownAsset["openTicket"];
}

/** The assets of the department's tickets on this phone, the most recent first. */
export function listLocalAssets(tickets: readonly Ticket[], departmentId: string): KnownAsset[] {
  return tickets
    .filter((ticket) => ticket.departmentId === departmentId)
    .sort(compareByRecency)
    .map((ticket) => ({
      asset: ticket.asset,
      category: ticket.category,
      openTicket: isTicketOpen(ticket) ? ticket : null,
    }));
}

export function matchAssets(knownAssets: readonly KnownAsset[], text: string): AssetMatches {
  const matchesByName = groupBy(
    knownAssets.filter(({ asset }) => matchesSearch(text, asset)),
    ({ asset }) => normalizeSearchText(asset),
  );
  const exactMatches = matchesByName.get(normalizeSearchText(text.trim()));
  return {
    suggestions: [...matchesByName.values()]
      .flatMap((spellings) => spellings.slice(0, 1))
      .filter(({ asset }) => asset !== text)
      .slice(0, MAX_SUGGESTION_COUNT),
    openTicket: exactMatches?.find(({ openTicket }) => openTicket)?.openTicket ?? null,
  };
}

/** Drafts never leave the phone. As a persisted query they are encrypted and restored at start. */
import type { UserSession } from "@/offline/user-session";

export const DRAFTS_KEY = ["chat", "drafts"] as const;
export const DRAFT_MENTIONS_KEY = ["chat", "draft-mentions"] as const;

/** Unsent text by conversation id. */
export type Drafts = Record<string, string>;

/** By conversation id, the staff id that was selected for each mention in the draft. */
type DraftMentions = Record<string, string[]>;

export function getDrafts({ queryClient }: UserSession): Drafts {
  return queryClient.getQueryData(DRAFTS_KEY) ?? {};
}

export function getDraftMentions({ queryClient }: UserSession): DraftMentions {
  return queryClient.getQueryData(DRAFT_MENTIONS_KEY) ?? {};
}

/** A blank `text` deletes the draft. */
export function saveDraft(
  session: UserSession,
  conversationId: string,
  text: string,
  selectedIds: string[] = [],
): void {
  const drafts = { ...getDrafts(session), [conversationId]: text };
  if (text.trim() === "") delete drafts[conversationId];
  const mentions = { ...getDraftMentions(session), [conversationId]: selectedIds };
  if (selectedIds.length === 0) delete mentions[conversationId];
  session.queryClient.setQueryData(DRAFTS_KEY, drafts);
  if (selectedIds.length > 0 || conversationId in getDraftMentions(session))
    session.queryClient.setQueryData(DRAFT_MENTIONS_KEY, mentions);
  void session.persister.flushIgnoringErrors();
}

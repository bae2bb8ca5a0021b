/** Drafts never leave the phone. As a persisted query they are encrypted and restored at start. */
import type { UserSession } from "@/offline/user-session";

export const DRAFTS_KEY = ["chat", "drafts"] as const;

/** Unsent text by conversation id. */
export type Drafts = Record<string, string>;

export function getDrafts({ queryClient }: UserSession): Drafts {
  return queryClient.getQueryData(DRAFTS_KEY) ?? {};
}

/** A blank `text` deletes the draft. */
export function saveDraft(session: UserSession, conversationId: string, text: string): void {
  const drafts = { ...getDrafts(session), [conversationId]: text };
  if (text.trim() === "") delete drafts[conversationId];
  session.queryClient.setQueryData(DRAFTS_KEY, drafts);
  void session.persister.flushIgnoringErrors();
}

import { useState } from "react";

import type { ConversationRead, StaffRead } from "@/api/generated/api.schemas";
import { listMentionableStaff } from "@/lib/chat/conversation-rules";
import {
  completeMention,
  listMentionSuggestions,
  pruneSelectedIds,
  resolveMentions,
} from "@/lib/chat/mentions";
import { getDraftMentions, getDrafts, saveDraft } from "@/offline/chat/chat-drafts";
import { useDirectory } from "@/providers/directory-provider";
import { useUserSession } from "@/providers/user-session-provider";

export interface Draft {
  text: string;
  /** The staff id that was selected for each mention. */
  selectedIds: string[];
}

export interface DraftState {
  text: string;
  mentionSuggestions: StaffRead[];
  /** A mentioned name that several members share, while `mentionSuggestions` lists them. */
  ambiguousName: string | undefined;
  changeText: (text: string) => void;
  selectMention: (staff: StaffRead) => void;
  /** Unlike `text`, this includes the changes made since the last render. */
  getSavedDraft: () => Draft;
  setDraft: (draft: Draft) => void;
  listMentionedIds: (draft: Draft) => string[];
}

export function useDraft(conversation: ConversationRead): DraftState {
  const session = useUserSession();
  const directory = useDirectory();
  const members = listMentionableStaff(conversation, directory);
  const getSavedDraft = (): Draft => ({
    text: getDrafts(session)[conversation.id] ?? "",
    selectedIds: getDraftMentions(session)[conversation.id] ?? [],
  });
  const [{ text, selectedIds }, setShownDraft] = useState(getSavedDraft);

  /** Includes a selected person who has left, so that their mention does not pass to a namesake. */
  function listCandidates(staffIds: string[]): StaffRead[] {
    return [...new Set([...members, ...staffIds.flatMap((id) => directory.getStaff(id) ?? [])])];
  }

  function setDraft(draft: Draft): void {
    const keptIds = pruneSelectedIds(
      draft.text,
      listCandidates(draft.selectedIds),
      draft.selectedIds,
    );
    setShownDraft({ text: draft.text, selectedIds: keptIds });
    saveDraft(session, conversation.id, draft.text, keptIds);
  }

  const completions = listMentionSuggestions(text, members);
  const isCompleting = completions.length > 0;
  const { ambiguousMembers } = resolveMentions(text, listCandidates(selectedIds), selectedIds);
  const mentionSuggestions = isCompleting ? completions : ambiguousMembers;

  function selectMention(staff: StaffRead): void {
    if (!isCompleting) return setDraft({ text, selectedIds: [...selectedIds, staff.id] });
    // The completion replaces the last mention, and with it any selection made for that one.
    const precedingText = text.slice(0, text.lastIndexOf("@"));
    const keptIds = pruneSelectedIds(precedingText, listCandidates(selectedIds), selectedIds);
    setDraft({ text: completeMention(text, staff), selectedIds: [...keptIds, staff.id] });
  }

  return {
    text,
    mentionSuggestions,
    ambiguousName: ambiguousMembers.find((staff) => mentionSuggestions.includes(staff))?.fullName,
    changeText: (newText) => setDraft({ ...getSavedDraft(), text: newText }),
    selectMention,
    getSavedDraft,
    setDraft,
    listMentionedIds: (draft) =>
      resolveMentions(draft.text, listCandidates(draft.selectedIds), draft.selectedIds)
        .mentionedIds,
  };
}

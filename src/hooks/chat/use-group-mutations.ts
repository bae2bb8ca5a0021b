import { convertToAppError } from "@/api/errors";
import {
  addGroupMembers,
  addGroupOwner,
  createGroup,
  removeGroupMember,
  renameGroup,
  setConversationMuted,
} from "@/api/generated/api";
import type { ConversationRead, GroupCreate } from "@/api/generated/api.schemas";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useUserSession } from "@/providers/user-session-provider";

export function useCreateGroup(): (group: GroupCreate) => Promise<ConversationRead> {
  return useServerMutation((group: GroupCreate) => createGroup(group), ["chat"]);
}

export function useRenameGroup(groupId: string): (name: string) => Promise<ConversationRead> {
  return useServerMutation((name: string) => renameGroup(groupId, { name }), ["chat"]);
}

export function useAddGroupMembers(
  groupId: string,
): (memberIds: string[]) => Promise<ConversationRead> {
  return useServerMutation(
    (memberIds: string[]) => addGroupMembers(groupId, { memberIds }),
    ["chat"],
  );
}

export function useRemoveGroupMember(groupId: string): (staffId: string) => Promise<void> {
  return useServerMutation((staffId: string) => removeGroupMember(groupId, staffId), ["chat"]);
}

export function useLeaveGroup(groupId: string): () => Promise<void> {
  const { staffId } = useUserSession();
  return useServerMutation(
    () =>
      removeGroupMember(groupId, staffId).catch((error: unknown) => {
        // A repeated request gets 403, because the first one ended the membership.
        if (convertToAppError(error).code !== "forbidden") throw error;
      }),
    ["chat"],
  );
}

export function useAddGroupOwner(groupId: string): (staffId: string) => Promise<ConversationRead> {
  return useServerMutation((staffId: string) => addGroupOwner(groupId, staffId), ["chat"]);
}

export function useSetMuted(
  conversationId: string,
): (isMuted: boolean) => Promise<ConversationRead> {
  return useServerMutation(
    (isMuted: boolean) => setConversationMuted(conversationId, { isMuted }),
    ["chat"],
  );
}

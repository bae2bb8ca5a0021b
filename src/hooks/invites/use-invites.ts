import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { getInviteOverview, getInviteState } from "@/api/generated/api";
import type { InviteOverview, InviteRead, InviteState } from "@/api/generated/api.schemas";
import { showToast } from "@/components/ui/toast";
import { describeInvite } from "@/lib/invites/invite-texts";
import { i18n } from "@/locales/i18n";
import { defineQuery, type QueryDefinition } from "@/offline/queries";
import { useDirectory } from "@/providers/directory-provider";

const POLL_INTERVAL_MS = 3000;
// A working mail server accepts a single invite within these.
const FIRST_ATTEMPT_DELAYS_MS = [200, 600, 1200];

const overviewQuery = defineQuery(["staff", "invites"], () => getInviteOverview());

function getInviteQuery(staffId: string): QueryDefinition<InviteState> {
  return defineQuery(["staff", "invites", staffId], () => getInviteState(staffId));
}

/** Only an admin reads invites. They are polled while one is queued. */
function useIsEnabled(): boolean {
  const isFocused = useIsFocused();
  return useDirectory().isAdmin && isFocused;
}

export function useInviteOverview(): UseQueryResult<InviteOverview> {
  return useQuery({
    ...overviewQuery,
    enabled: useIsEnabled(),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.queuedCount ? POLL_INTERVAL_MS : false),
  });
}

export function useInvite(staffId: string): InviteRead | null {
  const { data } = useQuery({
    ...getInviteQuery(staffId),
    enabled: useIsEnabled(),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.invite?.status === "queued" ? POLL_INTERVAL_MS : false,
  });
  return data?.invite ?? null;
}

/** Returns a function that waits briefly for a new invite's first attempt, and shows its state. */
export function useShowInviteResult(): (staffId: string, prefix?: string) => Promise<void> {
  const queryClient = useQueryClient();

  async function waitForFirstAttempt(staffId: string): Promise<InviteRead | null> {
    let invite: InviteRead | null = null;
    for (const delayMs of FIRST_ATTEMPT_DELAYS_MS) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      ({ invite } = await queryClient.fetchQuery({ ...getInviteQuery(staffId), staleTime: 0 }));
      if (invite?.status !== "queued" || invite.failureCause !== null) break;
    }
    return invite;
  }

  return async (staffId, prefix) => {
    // The invite is committed, so a failed read must not look like a failed save.
    const invite = await waitForFirstAttempt(staffId).catch(() => null);
    const state = invite ? describeInvite(invite) : i18n.t("invites.states.queued");
    showToast({
      message: prefix ? `${prefix} ${state}` : state,
      tone: invite?.status === "sent" ? undefined : "warning",
    });
  };
}

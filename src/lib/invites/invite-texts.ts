import type { InviteRead, MailStatus } from "@/api/generated/api.schemas";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/locales/i18n";

export const INVITE_TONES = {
  queued: "warning",
  sent: "success",
  failed: "danger",
} satisfies Record<MailStatus, Tone>;

export function describeInviteCause({ failureCause, replyCode }: InviteRead): string | undefined {
  if (failureCause === null) return undefined;
  const cause = i18n.t(`invites.causes.${failureCause}`);
  return replyCode === null
    ? cause
    : `${cause} ${i18n.t("invites.replyCode", { code: replyCode })}`;
}

export function describeInvite(invite: InviteRead): string {
  const cause = describeInviteCause(invite);
  const retryNote = cause && invite.status === "queued" && i18n.t("invites.willRetry");
  return [i18n.t(`invites.states.${invite.status}`), cause, retryNote].filter(Boolean).join(" ");
}

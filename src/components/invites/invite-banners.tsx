import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useInvite, useInviteOverview } from "@/hooks/invites/use-invites";
import { describeInvite, INVITE_TONES } from "@/lib/invites/invite-texts";

/** For a person who has not signed in yet. An admin also sees the state of the invite. */
export function InviteStateBanner({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation();
  const invite = useInvite(staffId);
  const notice = t("staff.notices.invited");
  if (!invite) return <Banner message={notice} />;
  return (
    <Banner
      icon="mail"
      tone={INVITE_TONES[invite.status]}
      message={`${notice} ${describeInvite(invite)}`}
    />
  );
}

/** Leads an admin to the unsent invites. Without any, it shows only if `showsCompletion`. */
export function UnsentInvitesBanner({
  showsCompletion,
}: {
  showsCompletion?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useInviteOverview();
  if (!data) return null;

  const { failedCount, queuedCount } = data;
  if (failedCount + queuedCount === 0) {
    return showsCompletion ? (
      <Banner icon="mail" tone="success" message={t("invites.allSent")} />
    ) : null;
  }
  const sentences = [
    failedCount > 0 && t("invites.failedCount", { count: failedCount }),
    queuedCount > 0 && t("invites.queuedCount", { count: queuedCount }),
  ];
  return (
    <Banner
      icon="mail"
      tone={INVITE_TONES[failedCount > 0 ? "failed" : "queued"]}
      message={sentences.filter(Boolean).join(" ")}
      onPress={() => navigation.navigate("Invites")}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { resendFailedInvites } from "@/api/generated/api";
import type { InviteRead } from "@/api/generated/api.schemas";
import { InviteSummaryCard } from "@/components/invites/invite-summary-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { List } from "@/components/ui/list";
import { PersonRow } from "@/components/ui/person-row";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { Footer, Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useInviteOverview } from "@/hooks/invites/use-invites";
import { useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { describeInviteCause, INVITE_TONES } from "@/lib/invites/invite-texts";
import { useDirectory } from "@/providers/directory-provider";

function InviteCard({ invite }: { invite: InviteRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { staffId, status } = invite;
  return (
    <Card isPadded={false}>
      <PersonRow
        staffId={staffId}
        description={describeInviteCause(invite)}
        chips={<Chip label={t(`invites.statuses.${status}`)} tone={INVITE_TONES[status]} />}
        onPress={() => navigation.navigate("StaffProfile", { staffId })}
      />
    </Card>
  );
}

function ResendFooter(): ReactElement {
  const { t } = useTranslation();
  const sendRequest = useServerMutation(() => resendFailedInvites(), ["staff"]);
  const resend = useAction(async () => {
    await sendRequest();
    showToast({ message: t("invites.requeued") });
  });
  return (
    <Footer>
      <Button
        label={t("invites.resendFailed")}
        icon="retry"
        className="flex-1"
        isLoading={resend.isRunning}
        onPress={resend.runAction}
      />
    </Footer>
  );
}

export function InvitesScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useDirectory();
  const { data, error, refetch } = useInviteOverview();
  if (!isAdmin) return <NoAccessScreen title={t("invites.title")} />;

  const invites = data?.unsentInvites.map((invite) => ({ ...invite, id: invite.staffId }));
  const unlistedCount = data ? data.failedCount + data.queuedCount - data.unsentInvites.length : 0;
  return (
    <Screen title={t("invites.title")}>
      <List
        query={{ data: invites, error, refetch }}
        estimatedItemSize={72}
        gap={8}
        header={
          data && (
            <>
              <InviteSummaryCard overview={data} />
              {data.unsentInvites.length > 0 && <SectionHeader title={t("invites.unsent")} />}
            </>
          )
        }
        renderItem={(invite) => <InviteCard invite={invite} />}
        footer={
          unlistedCount > 0 ? (
            <Text variant="caption" color="content-secondary" className="text-center">
              {t("invites.remainder", { count: unlistedCount })}
            </Text>
          ) : undefined
        }
        emptyState={<Banner tone="success" icon="checkCircle" message={t("invites.allSent")} />}
      />
      {!!data?.failedCount && <ResendFooter />}
    </Screen>
  );
}

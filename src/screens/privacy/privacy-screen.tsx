import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PrivacyRequestKind } from "@/api/generated/api.schemas";
import { NewRequestRow } from "@/components/privacy/new-request-row";
import { OwnRequestCard } from "@/components/privacy/own-request-card";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { ListSkeleton } from "@/components/ui/skeleton";
import { usePrivacyRequests } from "@/hooks/privacy/use-privacy-requests";
import { useDirectory } from "@/providers/directory-provider";

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = usePrivacyRequests({ staffId: useDirectory().currentStaff.id });
  const pendingKinds = (requests.data ?? [])
    .filter(({ status }) => status === "pending")
    .map(({ kind }) => kind);

  const header = (
    <>
      <Card isPadded={false}>
        <ListRow
          icon="document"
          tone="violet"
          title={t("privacy.notice.title")}
          description={t("privacy.notice.hint")}
          onPress={() => navigation.navigate("PrivacyNotice")}
        />
        {Object.values(PrivacyRequestKind).map((kind) => (
          <NewRequestRow key={kind} kind={kind} hasPendingRequest={pendingKinds.includes(kind)} />
        ))}
      </Card>
      <SectionHeader title={t("privacy.ownRequests")} />
    </>
  );

  return (
    <Screen title={t("privacy.title")}>
      <List
        query={requests}
        header={header}
        renderItem={(request) => <OwnRequestCard request={request} />}
        estimatedItemSize={164}
        skeleton={<ListSkeleton rowCount={1} />}
        emptyState={
          <EmptyState
            icon="privacy"
            title={t("privacy.noOwnRequests")}
            message={t("privacy.noOwnRequestsMessage")}
          />
        }
      />
    </Screen>
  );
}

import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { CoverDecision } from "@/components/cover/cover-decision";
import { CoverOverview } from "@/components/cover/cover-overview";
import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { type CoverAction, useCoverActions } from "@/hooks/cover/use-cover-actions";
import { useCoverRequest } from "@/hooks/cover/use-cover-requests";
import { useNow } from "@/hooks/use-now";
import { getCoverPermissions } from "@/lib/cover/cover-rules";
import { useDirectory } from "@/providers/directory-provider";

function convertToMenuAction({ label, icon, variant, onPress }: CoverAction): MenuAction {
  return { title: label, icon, tone: variant === "danger" ? "danger" : undefined, onPress };
}

function CoverRequest({ request }: { request: CoverRequestDetail }): ReactElement {
  const { t } = useTranslation();
  const permissions = getCoverPermissions(request, useDirectory(), useNow());
  const actions = useCoverActions(request, permissions);
  const title = t("cover.title");

  if (!permissions.canDecide) {
    return (
      <Screen title={title}>
        <CoverOverview request={request} mainAction={actions[0]} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      actions={<ActionMenu title={title} actions={actions.map(convertToMenuAction)} />}
    >
      <CoverDecision request={request} />
    </Screen>
  );
}

export function CoverRequestScreen({
  route,
}: StaticScreenProps<{ requestId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useCoverRequest(route.params.requestId);
  return (
    <QueryScreen title={t("cover.title")} query={query}>
      {(request) => <CoverRequest key={request.id} request={request} />}
    </QueryScreen>
  );
}

import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CoverRequestCard } from "@/components/cover/cover-request-card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { useCoverRequests } from "@/hooks/cover/use-cover-requests";

export function CoverRequestListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCoverRequests();

  function openOwnShifts(): void {
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Shifts", params: { view: "mine" } }));
  }

  return (
    <Screen title={t("cover.requests")}>
      <List
        query={query}
        estimatedItemSize={108}
        renderItem={(request) => <CoverRequestCard request={request} />}
        emptyState={
          <EmptyState
            icon="swap"
            title={t("cover.emptyTitle")}
            message={t("cover.emptyMessage")}
            action={{ label: t("cover.openOwnShifts"), onPress: openOwnShifts }}
          />
        }
      />
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CoverRequestCard } from "@/components/cover/cover-request-card";
import { SectionHeader } from "@/components/ui/section-header";
import { useAwaitingRequests } from "@/hooks/cover/use-awaiting-requests";
import { useCoverRequests } from "@/hooks/cover/use-cover-requests";

/** Home's cards: the earliest requests that wait for the user's answer. */
export function AwaitingCoverSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = useCoverRequests().data ?? [];
  const awaitingRequests = useAwaitingRequests();

  if (awaitingRequests.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t("cover.requests")}
        action={{
          label: t("cover.seeAll", { count: requests.length }),
          onPress: () => navigation.navigate("CoverRequests"),
        }}
      />
      {awaitingRequests.map((request) => (
        <CoverRequestCard key={request.id} request={request} />
      ))}
    </>
  );
}

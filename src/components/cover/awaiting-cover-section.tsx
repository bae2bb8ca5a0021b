import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CoverRequestCard } from "@/components/cover/cover-request-card";
import { SectionHeader } from "@/components/ui/section-header";
import { useCoverRequests } from "@/hooks/cover/use-cover-requests";
import { useNow } from "@/hooks/use-now";
import { isAwaitingViewer } from "@/lib/cover/cover-rules";
import { useDirectory } from "@/providers/directory-provider";

const MAX_CARD_COUNT = 2;

/** Home's cards: the earliest requests that wait for the user's answer. */
export function AwaitingCoverSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const now = useNow();
  const requests = useCoverRequests().data ?? [];
  const awaitingRequests = requests.filter((request) => isAwaitingViewer(request, directory, now));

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
      {awaitingRequests.slice(0, MAX_CARD_COUNT).map((request) => (
        <CoverRequestCard key={request.id} request={request} />
      ))}
    </>
  );
}

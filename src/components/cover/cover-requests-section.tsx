import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CoverRequestCard } from "@/components/cover/cover-request-card";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { COVER_STATE_STYLES } from "@/constants/cover";
import { useCoverRequests } from "@/hooks/cover/use-cover-requests";
import { useNow } from "@/hooks/use-now";
import { isCoverRelevant } from "@/lib/cover/cover-rules";
import { useDirectory } from "@/providers/directory-provider";

const MAX_CARD_COUNT = 2;

/** The earliest requests that concern the user, and a link to all that they may read. */
export function CoverRequestsSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const now = useNow();
  const requests = useCoverRequests().data ?? [];
  const relevantRequests = requests.filter((request) => isCoverRelevant(request, directory, now));
  const openList = (): void => navigation.navigate("CoverRequests");

  if (requests.length === 0) return null;
  if (relevantRequests.length === 0) {
    return (
      <Card isPadded={false}>
        <ListRow
          {...COVER_STATE_STYLES.open}
          title={t("cover.requests")}
          value={String(requests.length)}
          onPress={openList}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader
        title={t("cover.requests")}
        action={{ label: t("cover.seeAll", { count: requests.length }), onPress: openList }}
      />
      {relevantRequests.slice(0, MAX_CARD_COUNT).map((request) => (
        <CoverRequestCard key={request.id} request={request} />
      ))}
    </>
  );
}

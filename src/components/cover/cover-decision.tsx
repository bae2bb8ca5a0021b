import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { CoverCandidateList } from "@/components/cover/cover-candidate-list";
import { CoverSummaryCard } from "@/components/cover/cover-summary-card";
import { Button } from "@/components/ui/button";
import { QueryState } from "@/components/ui/query-state";
import { Footer } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { useAcceptCoverOffer } from "@/hooks/cover/use-accept-cover-offer";
import { useCoverCandidates } from "@/hooks/cover/use-cover-candidates";
import { useRefresh } from "@/hooks/use-refresh";

/** An open request as its manager sees it. */
export function CoverDecision({ request }: { request: CoverRequestDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshCover = useRefresh("cover");
  const { query, selectedOffer, selectOffer } = useCoverCandidates(request.id);
  const acceptOffer = useAcceptCoverOffer(request);

  return (
    <>
      <ScrollContent onRefresh={refreshCover}>
        <CoverSummaryCard request={request} />
        <SectionHeader title={t("cover.offers")} detail={selectedOffer && t("cover.ranking")} />
        <QueryState query={query}>
          {(candidates) => (
            <CoverCandidateList
              candidates={candidates}
              selectedOffer={selectedOffer}
              selectOffer={selectOffer}
            />
          )}
        </QueryState>
      </ScrollContent>
      <Footer>
        {selectedOffer ? (
          <Button
            label={t("cover.accept")}
            icon="check"
            className="flex-1"
            isDisabled={selectedOffer.conflict === "overlap"}
            isLoading={acceptOffer.isRunning}
            onPress={() => acceptOffer.runAction(selectedOffer.staffId)}
          />
        ) : (
          <Button
            label={t("cover.openWeek")}
            icon="calendar"
            variant="secondary"
            className="flex-1"
            onPress={() => navigation.navigate("ShiftWeek", { weekId: request.weekId })}
          />
        )}
      </Footer>
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { CoverProgressCard } from "@/components/cover/cover-progress-card";
import { CoverSummaryCard } from "@/components/cover/cover-summary-card";
import { StaffSection } from "@/components/staff/staff-section";
import { Banner } from "@/components/ui/banner";
import { Footer } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { StepButton } from "@/components/ui/step-button";
import type { CoverAction } from "@/hooks/cover/use-cover-actions";
import { useNow } from "@/hooks/use-now";
import { useRefresh } from "@/hooks/use-refresh";
import { getCoverState } from "@/lib/cover/cover-rules";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

function OpenRequestBanner({ request }: { request: CoverRequestDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { currentStaff } = useDirectory();
  const isOnline = useIsOnline();

  if (!isOnline) return <Banner message={t("cover.needsConnection")} />;
  if (request.offerStaffIds.includes(currentStaff.id)) {
    return <Banner tone="success" icon="checkCircle" message={t("cover.offerSent")} />;
  }
  if (request.ownConflict === null) return null;
  return <Banner tone="warning" message={t(`cover.ownConflicts.${request.ownConflict}`)} />;
}

interface CoverOverviewProps {
  request: CoverRequestDetail;
  mainAction: CoverAction | undefined;
}

/** A request that the user does not have to decide. */
export function CoverOverview({ request, mainAction }: CoverOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { getStaff } = useDirectory();
  const refreshCover = useRefresh("cover");
  const isOpen = getCoverState(request, useNow()) === "open";

  return (
    <>
      <ScrollContent onRefresh={refreshCover}>
        {isOpen && <OpenRequestBanner request={request} />}
        <CoverSummaryCard request={request} />
        <CoverProgressCard request={request} />
        {isOpen && (
          <StaffSection
            title={t("cover.offers")}
            staffList={request.offerStaffIds.flatMap((staffId) => getStaff(staffId) ?? [])}
            emptyMessage={t("cover.noOffersMessage")}
          />
        )}
      </ScrollContent>
      {mainAction && (
        <Footer>
          <StepButton className="flex-1" {...mainAction} />
        </Footer>
      )}
    </>
  );
}

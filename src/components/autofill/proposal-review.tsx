import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CoverageCard } from "@/components/autofill/coverage-card";
import {
  ProposedWeek,
  ProposedWorkloads,
  UnfilledShifts,
} from "@/components/autofill/proposal-views";
import { Banner } from "@/components/ui/banner";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Footer } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { Autofill, Proposal } from "@/hooks/autofill/use-autofill";

const VIEWS = ["shifts", "people", "unfilled"] as const;

interface ProposalReviewProps {
  proposal: Proposal;
  autofill: Autofill;
}

function ProposalFooter({ proposal, autofill }: ProposalReviewProps): ReactElement {
  const { t } = useTranslation();
  const { isOutdated, requestProposal, applyProposal, discardProposal } = autofill;

  function getMainAction(): ButtonProps | undefined {
    if (isOutdated)
      return { label: t("autofill.proposeAgain"), onPress: requestProposal.runAction };
    if (proposal.assignments.length === 0) return undefined;
    return {
      label: t("autofill.apply"),
      icon: "check",
      isLoading: applyProposal.isRunning,
      onPress: () => applyProposal.runAction(proposal),
    };
  }
  const mainAction = getMainAction();

  return (
    <Footer>
      <Button
        label={t("autofill.discard")}
        variant="secondary"
        className={mainAction ? "flex-none" : "flex-1"}
        isDisabled={applyProposal.isRunning}
        onPress={discardProposal}
      />
      {mainAction && <Button className="flex-1" {...mainAction} />}
    </Footer>
  );
}

export function ProposalReview({ proposal, autofill }: ProposalReviewProps): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("shifts");
  const addedCount = proposal.shifts.reduce((sum, shift) => sum + shift.addedCount, 0);

  return (
    <>
      {/* The key scrolls back to the top, where the outdated notice appears. */}
      <ScrollContent key={String(autofill.isOutdated)}>
        {autofill.isOutdated && (
          <Banner tone="warning" icon="error" message={t("errors.autofill_outdated")} />
        )}
        <CoverageCard
          week={proposal.filledWeek}
          title={t("autofill.added", { count: addedCount })}
          detail={t("autofill.notSaved")}
        />
        <SegmentedControl
          options={VIEWS.map((value) => ({
            value,
            label: t(`autofill.views.${value}`, { shortageCount: proposal.shortages.length }),
          }))}
          value={view}
          onChange={setView}
        />
        {view === "shifts" && <ProposedWeek proposal={proposal} />}
        {view === "people" && <ProposedWorkloads workloads={proposal.workloads} />}
        {view === "unfilled" && <UnfilledShifts shifts={proposal.shifts} />}
      </ScrollContent>
      <ProposalFooter proposal={proposal} autofill={autofill} />
    </>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AutofillProposal } from "@/api/generated/api.schemas";
import { ProposalExplanations } from "@/components/autofill/proposal-explanations";
import { RosterBoard } from "@/components/rosters/roster-board";
import { Banner } from "@/components/ui/banner";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Footer } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { MAX_FIXED_FONT_SCALE } from "@/constants/theme";
import type { Autofill } from "@/hooks/autofill/use-autofill";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import type { RosterMonth } from "@/lib/rosters/month";
import { applyShiftEdit } from "@/lib/shifts/pending-shift-edits";
import { joinDetails } from "@/lib/text";

const VIEWS = ["grid", "explanations"] as const;

interface ProposalProps {
  proposal: AutofillProposal;
  autofill: Autofill;
}

function ProposalFooter({ proposal, autofill }: ProposalProps): ReactElement {
  const { t } = useTranslation();
  const { isOutdated, requestProposal, applyProposal, discardProposal } = autofill;

  function getMainAction(): ButtonProps | undefined {
    if (isOutdated)
      return { label: t("autofill.proposeAgain"), onPress: () => requestProposal.runAction() };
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

function countAssignments({ shifts }: RosterMonth): number {
  return shifts.reduce((sum, { assignments }) => sum + assignments.length, 0);
}

export function ProposalReview({
  month,
  weekStart,
  ...props
}: ProposalProps & { month: RosterMonth; weekStart?: string }): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useShiftFormatters();
  const { proposal, autofill } = props;
  const { overtimeAllowanceHours, suggestedAllowanceHours, shortages, deniedDaysOff } = proposal;
  const [view, setView] = useState<(typeof VIEWS)[number]>("grid");
  const filledMonth = {
    ...month,
    shifts: applyShiftEdit(month.shifts, { kind: "shift.assign", payload: proposal }),
  };
  const openCount = shortages.reduce((sum, { unfilledCount }) => sum + unfilledCount, 0);

  return (
    <>
      <View className="w-full max-w-content gap-2 self-center px-5 pb-2">
        {autofill.isOutdated && (
          <Banner isFixed tone="warning" icon="error" message={t("errors.autofill_outdated")} />
        )}
        <View>
          <Text role="heading" variant="section" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {joinDetails(
              t("autofill.added", {
                count: countAssignments(filledMonth) - countAssignments(month),
              }),
              t("autofill.vacancies", { count: openCount }),
            )}
          </Text>
          <Text
            variant="caption"
            color="content-secondary"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {joinDetails(
              t("autofill.notSaved"),
              t("autofill.allowance.used", { count: overtimeAllowanceHours }),
            )}
          </Text>
        </View>
        {suggestedAllowanceHours > overtimeAllowanceHours && (
          <Banner
            isFixed
            tone="warning"
            icon="clock"
            message={t("autofill.allowance.suggestion", {
              hours: formatHours(suggestedAllowanceHours),
            })}
            onPress={() =>
              autofill.requestProposal.runAction({
                overtimeAllowanceHours: suggestedAllowanceHours,
              })
            }
          />
        )}
        {shortages.length + deniedDaysOff.length > 0 && (
          <SegmentedControl
            options={VIEWS.map((value) => ({
              value,
              label: t(`autofill.views.${value}`, {
                total: shortages.length + deniedDaysOff.length,
              }),
            }))}
            value={view}
            onChange={setView}
          />
        )}
      </View>
      <View className="flex-1 pb-2">
        {view === "grid" ? (
          <RosterBoard month={filledMonth} weekStart={weekStart} />
        ) : (
          <ProposalExplanations proposal={proposal} shifts={month.shifts} />
        )}
      </View>
      <ProposalFooter {...props} />
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AutofillExclusion, AutofillProposal, ShiftRead } from "@/api/generated/api.schemas";
import { CoverageChips } from "@/components/rosters/day-sheet";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { indexById } from "@/lib/collections";

interface Explanation {
  id: string;
  shiftId: string;
  chips: ReactElement;
  /** Shown if `exclusions` is empty. */
  fallbackText: string;
  exclusions: AutofillExclusion[];
}

const MAX_NAMED_STAFF = 3;

function ExplanationCard({
  explanation,
  shift,
}: {
  explanation: Explanation;
  shift: ShiftRead | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const { formatShift } = useShiftFormatters();
  const lines = explanation.exclusions.map(({ reason, staffIds }) => {
    const text = t(`autofill.reasons.${reason}`, { count: staffIds.length });
    return staffIds.length > MAX_NAMED_STAFF
      ? text
      : `${text}: ${staffIds.map(getStaffName).join(", ")}`;
  });

  return (
    <Card testID="autofill-explanation" className="items-start gap-1.5">
      {shift && <Text variant="strong">{formatShift(shift)}</Text>}
      {explanation.chips}
      <Text variant="caption" color="content-secondary">
        {lines.join("\n") || explanation.fallbackText}
      </Text>
    </Card>
  );
}

/** Why each slot stays open and each day-off request is denied. */
export function ProposalExplanations({
  proposal,
  shifts,
}: {
  proposal: AutofillProposal;
  shifts: ShiftRead[];
}): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const shiftsById = indexById(shifts);
  const explanations: Explanation[] = [
    ...proposal.shortages.map(({ shiftId, exclusions, unfilledCount, missingQualifications }) => ({
      id: shiftId,
      shiftId,
      exclusions,
      chips: (
        <CoverageChips openCount={unfilledCount} missingQualifications={missingQualifications} />
      ),
      fallbackText: t(unfilledCount > 0 ? "autofill.noOtherStaff" : "autofill.noHolderFits"),
    })),
    ...proposal.deniedDaysOff.map(({ shiftId, exclusions, staffId, isExistingAssignment }) => ({
      id: shiftId + staffId,
      shiftId,
      exclusions,
      chips: (
        <Chip
          tone="danger"
          icon="heart"
          label={t("autofill.deniedDayOff", { name: getStaffName(staffId) })}
        />
      ),
      fallbackText: t(isExistingAssignment ? "autofill.alreadyAssigned" : "autofill.noOtherStaff"),
    })),
  ];

  return (
    <List
      query={{ data: explanations, error: undefined, refetch: () => Promise.resolve() }}
      estimatedItemSize={140}
      renderItem={(explanation) => (
        <ExplanationCard explanation={explanation} shift={shiftsById.get(explanation.shiftId)} />
      )}
      emptyState={<EmptyState icon="checkCircle" tone="success" title={t("autofill.allFilled")} />}
    />
  );
}

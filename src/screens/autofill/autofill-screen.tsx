import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AutofillProgress } from "@/components/autofill/autofill-progress";
import { AutofillSetup } from "@/components/autofill/autofill-setup";
import { ProposalReview } from "@/components/autofill/proposal-review";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { useAutofill } from "@/hooks/autofill/use-autofill";
import { useRosterKey, useRosterMonth } from "@/hooks/rosters/use-roster-month";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useNow } from "@/hooks/use-now";
import type { RosterMonth, RosterParams } from "@/lib/rosters/month";
import { parseWeekStart } from "@/lib/shifts/periods";
import { isDraftOrReturned } from "@/lib/shifts/week-rules";

function AutofillSteps({
  month,
  weekStart,
}: {
  month: RosterMonth;
  weekStart?: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { formatMonth, formatWeek } = useShiftFormatters();
  const autofill = useAutofill(month, weekStart, () => {
    showToast({ message: t("autofill.applied") });
    if (navigation.isFocused()) navigation.goBack();
  });
  // Apply replaces Propose, so an instant proposal would receive the second tap of a double tap.
  const isProposalSettled = useDebouncedValue(autofill.proposal) === autofill.proposal;
  const weeks = month.weeks.filter((week) => !weekStart || week.weekStart === weekStart);
  const shifts = weeks
    .filter(isDraftOrReturned)
    .flatMap((week) => week.shifts)
    .filter(({ startAt }) => Date.parse(startAt) > now);

  if (shifts.length === 0) {
    const isEmpty = weeks.some((week) => isDraftOrReturned(week) && week.shifts.length === 0);
    const reason = isEmpty ? "noShifts" : "notDraft";
    return (
      <EmptyState
        icon="autoFill"
        title={t(`autofill.${reason}.title`)}
        message={t(`autofill.${reason}.message`)}
        action={{ label: t("autofill.backToSchedule"), onPress: navigation.goBack }}
      />
    );
  }
  if (autofill.requestProposal.isRunning || (autofill.proposal && !isProposalSettled)) {
    return <AutofillProgress fraction={autofill.progress} />;
  }
  if (!autofill.proposal) {
    const periodLabel = weekStart ? formatWeek(weekStart) : formatMonth(month.monthStart);
    return (
      <AutofillSetup month={month} shifts={shifts} periodLabel={periodLabel} autofill={autofill} />
    );
  }
  return (
    <ProposalReview
      month={month}
      weekStart={weekStart}
      proposal={autofill.proposal}
      autofill={autofill}
    />
  );
}

export function AutofillScreen({
  route: { params },
}: StaticScreenProps<RosterParams & { weekStart?: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useRosterMonth(useRosterKey(params));
  const title = t("autofill.title");
  return (
    <QueryScreen title={title} query={query}>
      {(month) => (
        <Screen title={title}>
          <AutofillSteps
            key={month.departmentId + month.monthStart}
            month={month}
            weekStart={parseWeekStart(params.weekStart)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

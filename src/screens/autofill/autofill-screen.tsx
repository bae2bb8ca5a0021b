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
import { useShiftWeek } from "@/hooks/shifts/use-shift-week";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import type { ShiftWeek, ShiftWeekKey } from "@/lib/shifts/pending-shift-edits";
import { isDraftOrReturned } from "@/lib/shifts/week-rules";

function AutofillSteps({ week }: { week: ShiftWeek }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const autofill = useAutofill(week, () => {
    showToast({ message: t("autofill.applied") });
    navigation.goBack();
  });
  // Apply replaces Propose, so an instant proposal would receive the second tap of a double tap.
  const isProposalSettled = useDebouncedValue(autofill.proposal) === autofill.proposal;
  const isEditable = isDraftOrReturned(week);

  if (!isEditable || week.shifts.length === 0) {
    const reason = isEditable ? "noShifts" : "notDraft";
    return (
      <EmptyState
        icon="autoFill"
        title={t(`autofill.${reason}.title`)}
        message={t(`autofill.${reason}.message`)}
        action={{ label: t("autofill.backToWeek"), onPress: navigation.goBack }}
      />
    );
  }
  if (autofill.requestProposal.isRunning || (autofill.proposal && !isProposalSettled)) {
    return <AutofillProgress />;
  }
  if (!autofill.proposal) return <AutofillSetup week={week} autofill={autofill} />;
  return <ProposalReview proposal={autofill.proposal} autofill={autofill} />;
}

export function AutofillScreen({ route }: StaticScreenProps<ShiftWeekKey>): ReactElement {
  const { t } = useTranslation();
  const query = useShiftWeek(route.params);
  const title = t("autofill.title");
  return (
    <QueryScreen title={title} query={query}>
      {(week) => (
        <Screen title={title}>
          <AutofillSteps key={week.id} week={week} />
        </Screen>
      )}
    </QueryScreen>
  );
}

import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { convertToAppError } from "@/api/errors";
import type { ShiftWarning, ShiftWarningConfirmation } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { Banner } from "@/components/ui/banner";
import { Button, type ButtonProps } from "@/components/ui/button";
import { NoteSheet } from "@/components/ui/note-sheet";
import { Footer } from "@/components/ui/screen";
import { StepButton } from "@/components/ui/step-button";
import { showToast } from "@/components/ui/toast";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import { describeWarnings, getErrorWarnings } from "@/lib/shifts/describe-conflicts";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import type { ShiftViewParams } from "@/lib/shifts/shift-view";
import { canDecideWeek, canSubmitWeek } from "@/lib/shifts/week-rules";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";

interface ReviewFooterProps {
  weeks: ShiftWeek[];
  plannerParams: Partial<ShiftViewParams>;
  onApprove: (confirmedWarnings: ShiftWarningConfirmation[]) => Promise<unknown>;
  onReturn: (note: string) => Promise<unknown>;
}

/** After a change to the weeks, the approver acknowledges it before they can decide. */
export function ReviewFooter({
  weeks,
  plannerParams,
  onApprove,
  onReturn,
}: ReviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const directory = useDirectory();
  const returnSheet = useSheet();
  const version = weeks.map((week) => week.version).join();
  const [reviewedVersion, setReviewedVersion] = useState(version);
  const canDecide = weeks.some((week) => canDecideWeek(week, directory.currentStaff.id));
  const isSubmitted = weeks.some(({ status }) => status === "submitted");
  const hasChanged = version !== reviewedVersion;
  // A month also lists its empty weeks, which remain drafts after an approval.
  const hasEditedDraft = weeks.some((week) => week.status === "draft" && canSubmitWeek(week));
  const wasEdited = hasChanged && (hasEditedDraft || canDecide);

  async function approveWithWarnings(warnings: ShiftWarning[]): Promise<boolean> {
    const newWarnings = await onApprove(
      warnings.map(({ staffId, kind }) => ({ staffId, kind })),
    ).then(
      () => [],
      (error: unknown) => {
        const unconfirmedWarnings = getErrorWarnings(convertToAppError(error));
        if (unconfirmedWarnings.length === 0) throw error;
        return unconfirmedWarnings;
      },
    );
    if (newWarnings.length === 0) return true;
    const isConfirmed = await requestConfirmation({
      title: t("shifts.review.warningsTitle"),
      message: describeWarnings(newWarnings, directory),
      confirmLabel: t("shifts.review.warningsConfirm"),
    });
    return isConfirmed && approveWithWarnings(newWarnings);
  }

  const approval = useAction(async () => {
    const isApproved = await approveWithWarnings([]);
    const messageKey = weeks.length > 1 ? "rosters.review.published" : "shifts.review.published";
    if (isApproved) showToast({ message: t(messageKey) });
    return isApproved;
  });

  function openPlanner(): void {
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Shifts", params: plannerParams }));
  }

  function getNextStep(): ButtonProps {
    if (!canDecide) return { label: t("shifts.review.openPlanner"), onPress: openPlanner };
    if (hasChanged) {
      return {
        label: t("shifts.review.acknowledge"),
        onPress: () => setReviewedVersion(version),
      };
    }
    return {
      label: t("shifts.review.approve"),
      isLoading: approval.isRunning,
      onPress: approval.runAction,
    };
  }

  return (
    <Footer>
      <View className="flex-1 gap-2.5">
        {wasEdited && <Banner tone="warning" icon="error" message={t("shifts.review.changed")} />}
        {isSubmitted && !canDecide && <Banner message={t("errors.shift_week_self_approval")} />}
        <View className="flex-row gap-2.5">
          {canDecide && !hasChanged && (
            <Button
              label={t("shifts.review.return")}
              variant="secondary"
              onPress={returnSheet.open}
            />
          )}
          <StepButton className="flex-1" {...getNextStep()} />
        </View>
      </View>
      <NoteSheet
        {...returnSheet.props}
        isOpen={returnSheet.props.isOpen && !hasChanged}
        title={t("shifts.review.returnTitle")}
        subtitle={t("shifts.review.returnMessage")}
        fieldLabel={t("common.note")}
        submitLabel={t("shifts.review.returnConfirm")}
        maxLength={API_LIMITS.ShiftWeekReturn.note.maxLength}
        requiredMessage={t("common.validation.required")}
        onSubmit={onReturn}
      />
    </Footer>
  );
}

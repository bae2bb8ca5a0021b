import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { API_LIMITS } from "@/api/generated/limits";
import { Banner } from "@/components/ui/banner";
import { Button, type ButtonProps } from "@/components/ui/button";
import { NoteSheet } from "@/components/ui/note-sheet";
import { Footer } from "@/components/ui/screen";
import { StepButton } from "@/components/ui/step-button";
import { showToast } from "@/components/ui/toast";
import { useWeekMutations } from "@/hooks/shifts/use-week-mutations";
import { useAction } from "@/hooks/use-action";
import { useSheet } from "@/hooks/use-sheet";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { canDecideWeek } from "@/lib/shifts/week-rules";
import { useDirectory } from "@/providers/directory-provider";

/** A decision names the version that was opened, until the approver acknowledges a newer one. */
export function WeekReviewFooter({ week }: { week: ShiftWeek }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff } = useDirectory();
  const { approveWeek, returnWeek } = useWeekMutations(week);
  const returnSheet = useSheet();
  const [reviewedVersion, setReviewedVersion] = useState(week.version);
  const canDecide = canDecideWeek(week, currentStaff.id);
  const hasChanged = week.version !== reviewedVersion;
  const wasEdited = hasChanged && (week.status === "draft" || canDecide);

  const approval = useAction(async () => {
    await approveWeek(reviewedVersion);
    showToast({ message: t("shifts.review.published") });
  });

  function openPlanner(): void {
    const params = { view: "week", departmentId: week.departmentId, weekStart: week.weekStart };
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Shifts", params }));
  }

  function getNextStep(): ButtonProps {
    if (!canDecide) return { label: t("shifts.review.openPlanner"), onPress: openPlanner };
    if (hasChanged) {
      return {
        label: t("shifts.review.acknowledge"),
        onPress: () => setReviewedVersion(week.version),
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
        {week.status === "submitted" && !canDecide && (
          <Banner message={t("errors.shift_week_self_approval")} />
        )}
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
        title={t("shifts.review.returnTitle")}
        subtitle={t("shifts.review.returnMessage")}
        fieldLabel={t("common.note")}
        submitLabel={t("shifts.review.returnConfirm")}
        maxLength={API_LIMITS.ShiftWeekReturn.note.maxLength}
        requiredMessage={t("common.validation.required")}
        onSubmit={(note) => returnWeek(reviewedVersion, note)}
      />
    </Footer>
  );
}

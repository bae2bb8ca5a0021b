import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SetupChecklist } from "@/api/generated/api.schemas";
import { ShareRosterRow } from "@/components/duty/share-roster-row";
import { AddStaffSheet } from "@/components/staff/add-staff-sheet";
import { Card } from "@/components/ui/card";
import { CheckMark } from "@/components/ui/check-mark";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useDismissal } from "@/hooks/use-dismissal";
import { useSheet } from "@/hooks/use-sheet";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";

export function SetupCard({ checklist }: { checklist: SetupChecklist }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { facility } = useDirectory();
  const { isDismissed, recordDismissal } = useDismissal("setupChecklist");
  const addStaffSheet = useSheet();

  const steps: { name: keyof SetupChecklist; onPress: () => void }[] = [
    { name: "hasDepartments", onPress: () => navigation.navigate("DepartmentForm") },
    { name: "hasInvitedStaff", onPress: addStaffSheet.open },
    { name: "hasDepartmentManagers", onPress: () => navigation.navigate("Departments") },
    { name: "hasTasks", onPress: () => navigation.navigate("NewTask") },
    {
      name: "hasShifts",
      onPress: () => navigation.navigate("Tabs", { screen: "Shifts", params: { view: "week" } }),
    },
  ];
  const doneCount = steps.filter(({ name }) => checklist[name]).length;
  const progressLabel = t("home.setup.progress", { count: doneCount, total: steps.length });

  async function hideChecklist(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("home.setup.hideTitle"),
      message: t("home.setup.hideMessage"),
      confirmLabel: t("home.setup.hideConfirm"),
    });
    if (isConfirmed) recordDismissal();
  }

  if (isDismissed) return null;
  return (
    <Card isPadded={false}>
      <View className="gap-3 px-4 pb-2 pt-3">
        <View className="-me-2.5 flex-row gap-2">
          <View className="flex-1">
            <Text role="heading" variant="section">
              {t("home.setup.title", { facility: facility.name })}
            </Text>
            <Text variant="caption" color="content-secondary">
              {progressLabel}
            </Text>
          </View>
          <IconButton
            icon="close"
            variant="plain"
            label={t("home.setup.hide")}
            onPress={hideChecklist}
          />
        </View>
        <ProgressBar ratio={doneCount / steps.length} label={progressLabel} />
      </View>
      {steps.map(({ name, onPress }) => (
        <ListRow
          key={name}
          leading={<CheckMark isChecked={checklist[name]} />}
          title={t(`home.setup.steps.${name}.title`)}
          description={t(checklist[name] ? "home.setup.stepDone" : `home.setup.steps.${name}.hint`)}
          onPress={onPress}
        />
      ))}
      <ShareRosterRow />
      <AddStaffSheet {...addStaffSheet.props} />
    </Card>
  );
}

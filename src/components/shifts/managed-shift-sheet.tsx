import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type ShiftMember, type ShiftRead, ShiftRole } from "@/api/generated/api.schemas";
import { ShiftSheet } from "@/components/shifts/shift-sheet";
import { ActionSheet, type MenuAction } from "@/components/ui/action-menu";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import type { SheetVisibility } from "@/components/ui/sheet";
import { SHIFT_ROLE_STYLES } from "@/constants/shifts";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useOpenCover } from "@/hooks/cover/use-request-cover";
import { useSickCallAction } from "@/hooks/cover/use-sick-call-action";
import { useShiftActions } from "@/hooks/shifts/use-shift-actions";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { useValueSheet } from "@/hooks/use-value-sheet";
import { findPlanConflicts } from "@/lib/shifts/conflicts";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { canRequestCover, getLeaderId } from "@/lib/shifts/week-rules";
import { useDirectory } from "@/providers/directory-provider";

interface ManagedShiftSheetProps extends SheetVisibility {
  week: ShiftWeek;
  shift: ShiftRead;
  onAssign: () => void;
}

export function ManagedShiftSheet({
  week,
  shift,
  onAssign,
  ...visibility
}: ManagedShiftSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { facility, getStaff, currentStaff } = useDirectory();
  const getStaffName = useStaffName();
  const now = useNow();
  const { setRole, removeMember, deleteShifts } = useShiftActions(week);
  const openCover = useOpenCover();
  const buildSickCallAction = useSickCallAction();
  const openChat = useOpenDirectChat();
  const memberSheet = useValueSheet<ShiftMember>();
  const { departmentId, weekStart } = week;
  const leaderId = getLeaderId(shift);

  function closeAndRun(action: () => void): void {
    visibility.onClose();
    action();
  }

  function listMemberActions({ staffId, role: currentRole }: ShiftMember): MenuAction[] {
    const actions: MenuAction[] = Object.values(ShiftRole)
      .filter((role) => role !== currentRole)
      .map((role) => ({
        ...SHIFT_ROLE_STYLES[role],
        title: t(`shifts.member.setRole.${role}`),
        description:
          role === "leader" && leaderId
            ? t("shifts.member.replacesLeader", { name: getStaffName(leaderId) })
            : undefined,
        onPress: () => setRole(shift, staffId, role),
      }));
    const coverAction: MenuAction = {
      title: t("cover.ask.title"),
      icon: "swap",
      tone: "info",
      onPress: () => closeAndRun(() => openCover({ shiftId: shift.id, staffId })),
    };
    const sickCallAction = buildSickCallAction(staffId, visibility.onClose);
    const messageAction: MenuAction = {
      title: t("shifts.member.message"),
      icon: "chat",
      onPress: () => closeAndRun(() => openChat.runAction(staffId)),
    };
    const canMessage = !!getStaff(staffId)?.isActive && staffId !== currentStaff.id;
    return [
      ...actions,
      ...(sickCallAction ? [sickCallAction] : []),
      ...(canMessage ? [messageAction] : []),
      ...(canRequestCover(week, shift, staffId, now) ? [coverAction] : []),
      {
        title: t("shifts.member.remove"),
        icon: "personOff",
        tone: "danger",
        onPress: () => removeMember(shift, staffId),
      },
    ];
  }

  const openForm = (): void =>
    navigation.navigate("EditShift", { departmentId, weekStart, shiftId: shift.id });

  return (
    <>
      <ShiftSheet
        {...visibility}
        shift={shift}
        conflicts={findPlanConflicts(week, facility.timeZone)}
        onPressMember={memberSheet.open}
      >
        <View className="flex-row gap-2.5">
          <IconButton
            icon="delete"
            shape="square"
            variant="danger"
            label={t("shifts.delete.action")}
            onPress={() => deleteShifts([shift.id], visibility.onClose)}
          />
          <IconButton
            icon="edit"
            shape="square"
            label={t("shifts.form.edit")}
            onPress={() => closeAndRun(openForm)}
          />
          <Button
            label={t("shifts.assign.title")}
            className="flex-1"
            onPress={() => closeAndRun(onAssign)}
          />
        </View>
      </ShiftSheet>
      {memberSheet.value && (
        <ActionSheet
          {...memberSheet.props}
          title={getStaffName(memberSheet.value.staffId)}
          actions={listMemberActions(memberSheet.value)}
        />
      )}
    </>
  );
}

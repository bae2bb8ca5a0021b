import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  completePrivacyRequest,
  createPrivacyRequest,
  getStaffOpenWork,
  withdrawPrivacyRequest,
} from "@/api/generated/api";
import {
  PrivacyRequestKind,
  type PrivacyRequestRead,
  type StaffRead,
} from "@/api/generated/api.schemas";
import type { MenuAction } from "@/components/ui/action-menu";
import { showToast } from "@/components/ui/toast";
import { PRIVACY_KIND_STYLES } from "@/constants/privacy";
import { type Action, useAction } from "@/hooks/use-action";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useStaffName } from "@/hooks/use-staff-name";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";

export function useCreatePrivacyRequest(kind: PrivacyRequestKind): Action<[]> {
  const { t } = useTranslation();
  const sendRequest = useServerMutation(createPrivacyRequest, ["privacy"]);

  async function createRequest(): Promise<void> {
    await sendRequest({ kind });
    showToast({ message: t("privacy.create.sent") });
  }

  return useConfirmedAction(createRequest, {
    title: t(`privacy.create.${kind}.question`),
    message: t(`privacy.create.${kind}.message`),
    confirmLabel: t("privacy.create.send"),
    isDestructive: kind === "deletion",
  });
}

/** An admin's actions for a former employee, who cannot sign in to ask. */
export function useRecordRequestActions({ id: staffId, fullName: name }: StaffRead): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendRequest = useServerMutation(createPrivacyRequest, ["privacy"]);
  const recordRequest = useConfirmedAction(
    async (kind: PrivacyRequestKind) => {
      await sendRequest({ kind, staffId });
      navigation.navigate("PrivacyRequests", undefined, { pop: true });
    },
    (kind) => ({
      title: t(`privacy.record.${kind}.question`, { name }),
      message: t("privacy.record.message"),
      confirmLabel: t("privacy.record.confirm"),
    }),
  );

  return Object.values(PrivacyRequestKind).map((kind) => ({
    ...PRIVACY_KIND_STYLES[kind],
    title: t(`privacy.record.${kind}.action`),
    description: t("privacy.record.hint"),
    onPress: () => recordRequest.runAction(kind),
  }));
}

export function useWithdrawPrivacyRequest(requestId: string): Action<[]> {
  const { t } = useTranslation();
  const withdrawRequest = useServerMutation(withdrawPrivacyRequest, ["privacy"]);

  return useConfirmedAction(() => withdrawRequest(requestId), {
    title: t("privacy.withdraw.question"),
    message: t("privacy.withdraw.message"),
    confirmLabel: t("privacy.withdraw.confirm"),
    isDestructive: true,
  });
}

export function useCompletePrivacyRequest({ id, kind, staffId }: PrivacyRequestRead): Action<[]> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const navigation = useNavigation();
  const isSelf = useDirectory().currentStaff.id === staffId;
  const name = useStaffName()(staffId);
  const completeRequest = useServerMutation(completePrivacyRequest, ["privacy"]);

  async function describeOpenWork(): Promise<string[]> {
    const { tasks, tickets, shifts } = await getStaffOpenWork(staffId);
    const counts = [
      tasks.length > 0 && t("privacy.openWork.tasks", { count: tasks.length }),
      tickets.length > 0 && t("privacy.openWork.tickets", { count: tickets.length }),
      shifts.length > 0 && t("privacy.openWork.shifts", { count: shifts.length }),
    ].filter(Boolean);
    return counts.length > 0 ? [t("privacy.openWork.summary", { work: counts.join(", ") })] : [];
  }

  return useAction(async () => {
    const isDestructive = kind === "deletion";
    const openWorkWarnings = isDestructive ? await describeOpenWork() : [];
    const isConfirmed = await requestConfirmation({
      title: t(`privacy.complete.${kind}.question`, { name }),
      message: [t(`privacy.complete.${kind}.message`), ...openWorkWarnings].join("\n\n"),
      confirmLabel: t(`privacy.complete.${kind}.confirm`),
      isDestructive,
    });
    if (!isConfirmed) return false;
    await completeRequest(id);
    showToast({ message: t(`privacy.complete.${kind}.done`) });
    // An anonymised person has no profile from which to reach their open work.
    if (openWorkWarnings.length > 0 && !isSelf)
      navigation.navigate("StaffDeactivation", { staffId });
  });
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { createAbsence, deleteAbsence, updateAbsence } from "@/api/generated/api";
import type { AbsenceCreate, AbsenceRead } from "@/api/generated/api.schemas";
import type { MenuAction } from "@/components/ui/action-menu";
import { useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useConfirmation } from "@/providers/sheet-provider";

export function useSaveAbsence(
  absenceId?: string,
): (values: AbsenceCreate) => Promise<AbsenceRead> {
  return useServerMutation(
    ({ staffId, ...values }: AbsenceCreate) =>
      absenceId ? updateAbsence(absenceId, values) : createAbsence({ staffId, ...values }),
    ["leave"],
  );
}

export function useAbsenceActions({ id: absenceId, staffId }: AbsenceRead): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const deletion = useAction(useServerMutation(deleteAbsence, ["leave"]));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("leave.absences.deleteTitle"),
      message: t("leave.absences.deleteMessage"),
      confirmLabel: t("leave.absences.deleteConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run(absenceId);
  }

  return [
    {
      title: t("leave.absences.edit"),
      icon: "edit",
      onPress: () => navigation.navigate("EditAbsence", { staffId, absenceId }),
    },
    { title: t("leave.absences.delete"), icon: "delete", tone: "danger", onPress: confirmDeletion },
  ];
}

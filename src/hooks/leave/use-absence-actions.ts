import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createAbsence, deleteAbsence, updateAbsence } from "@/api/generated/api";
import type { AbsenceCreate, AbsenceRead } from "@/api/generated/api.schemas";
import type { MenuAction } from "@/components/ui/action-menu";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useServerMutation } from "@/hooks/use-server-mutation";

export function useSaveAbsence(
  absenceId?: string,
): (values: AbsenceCreate) => Promise<AbsenceRead> {
  const [id] = useState(randomUUID);
  return useServerMutation(
    ({ staffId, ...values }: AbsenceCreate) =>
      absenceId ? updateAbsence(absenceId, values) : createAbsence({ id, staffId, ...values }),
    ["leave"],
  );
}

export function useAbsenceActions({ id: absenceId, staffId }: AbsenceRead): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendDeletion = useServerMutation(deleteAbsence, ["leave"]);
  const deletion = useConfirmedAction(() => sendDeletion(absenceId), {
    title: t("leave.absences.deleteTitle"),
    message: t("leave.absences.deleteMessage"),
    confirmLabel: t("leave.absences.deleteConfirm"),
    isDestructive: true,
  });

  return [
    {
      title: t("leave.absences.edit"),
      icon: "edit",
      onPress: () => navigation.navigate("EditAbsence", { staffId, absenceId }),
    },
    {
      title: t("leave.absences.delete"),
      icon: "delete",
      tone: "danger",
      onPress: deletion.runAction,
    },
  ];
}

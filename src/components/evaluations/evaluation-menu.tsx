import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu } from "@/components/ui/action-menu";
import { useDeleteEvaluation } from "@/hooks/evaluations/use-evaluation-mutations";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";

interface EvaluationMenuProps {
  title: string;
  evaluationId: string;
}

export function EvaluationMenu({ title, evaluationId }: EvaluationMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteEvaluation = useDeleteEvaluation();
  const openForm = (): void => navigation.navigate("EditEvaluation", { evaluationId });

  const deletion = useConfirmedAction(() => deleteEvaluation(evaluationId), {
    title: t("evaluations.deleteTitle"),
    message: t("evaluations.deleteMessage"),
    confirmLabel: t("evaluations.deleteConfirm"),
    isDestructive: true,
  });

  return (
    <ActionMenu
      title={title}
      actions={[
        { title: t("evaluations.edit"), icon: "edit", onPress: openForm },
        {
          title: t("evaluations.delete"),
          icon: "delete",
          tone: "danger",
          onPress: deletion.runAction,
        },
      ]}
    />
  );
}

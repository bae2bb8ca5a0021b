import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu } from "@/components/ui/action-menu";
import { useDeleteEvaluation } from "@/hooks/evaluations/use-evaluation-mutations";
import { useAction } from "@/hooks/use-action";
import { useConfirmation } from "@/providers/sheet-provider";

interface EvaluationMenuProps {
  title: string;
  evaluationId: string;
}

export function EvaluationMenu({ title, evaluationId }: EvaluationMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const deletion = useAction(useDeleteEvaluation());
  const openForm = (): void => navigation.navigate("EditEvaluation", { evaluationId });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("evaluations.deleteTitle"),
      message: t("evaluations.deleteMessage"),
      confirmLabel: t("evaluations.deleteConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run(evaluationId);
  }

  return (
    <ActionMenu
      title={title}
      actions={[
        { title: t("evaluations.edit"), icon: "edit", onPress: openForm },
        {
          title: t("evaluations.delete"),
          icon: "delete",
          tone: "danger",
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}

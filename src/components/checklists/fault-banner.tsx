import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ChecklistItem, TaskRead } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { useChecklistFormatters } from "@/hooks/tasks/use-checklist-formatters";
import type { AnswerFault, AnswerValue } from "@/lib/tasks/checklist";
import { joinDetails } from "@/lib/text";

interface FaultBannerProps {
  task: TaskRead;
  item: ChecklistItem;
  value: AnswerValue;
  fault: AnswerFault;
}

/** Names what is wrong with an answer, and opens a fault report that is already filled in. */
export function FaultBanner({ task, item, value, fault }: FaultBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAnswer, formatRange } = useChecklistFormatters();

  function openFaultReport(): void {
    const range = formatRange(item);
    const finding = `${item.label}: ${formatAnswer(item, value)}`;
    navigation.navigate("FaultReport", {
      assetId: item.assetId ?? undefined,
      asset: task.title,
      departmentId: task.departmentId,
      description: joinDetails(task.title, finding, range && t("checks.expected", { range })),
    });
  }

  return (
    <Banner
      tone="danger"
      icon="fault"
      message={joinDetails(t(`checks.faults.${fault}`), t("checks.reportFault"))}
      onPress={openFaultReport}
    />
  );
}

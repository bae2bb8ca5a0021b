import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { StatusStepper } from "@/components/ui/status-stepper";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { getCoverState } from "@/lib/cover/cover-rules";

const STEPS = ["open", "accepted", "filled"] as const;

/** Says how far the request is, and who has the shift now. */
export function CoverProgressCard({ request }: { request: CoverRequestDetail }): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const state = getCoverState(request, useNow());
  const stepIndex = STEPS.findIndex((step) => step === state);

  return (
    <Card className="gap-3">
      {stepIndex >= 0 && (
        <StatusStepper
          labels={STEPS.map((step) => t(`cover.steps.${step}`))}
          currentIndex={stepIndex}
        />
      )}
      <Text color="content-secondary">
        {t(`cover.explanations.${state}`, {
          name: getStaffName(request.staffId),
          replacement: getStaffName(request.replacementId),
        })}
      </Text>
    </Card>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} subtitle={message} isOpen onClose={() => onAnswer(false)}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        className="mt-2"
        onPress={() => onAnswer(true)}
      />
      <Button
        label={cancelLabel ?? t("common.cancel")}
        variant="secondary"
        onPress={() => onAnswer(false)}
      />
    </Sheet>
  );
}

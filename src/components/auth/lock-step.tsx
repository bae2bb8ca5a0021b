import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AuthLayout } from "@/components/auth/auth-layout";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { useCanUnlockWithDevice } from "@/hooks/auth/use-device-unlock";
import { useAction } from "@/hooks/use-action";
import { useSessionActions, useSessionState } from "@/providers/session-provider";

interface LockStepProps {
  email: string;
  onRequestCode: () => Promise<void>;
  onChangeEmail: () => void;
}

export function LockStep({ email, onRequestCode, onChangeEmail }: LockStepProps): ReactElement {
  const { t } = useTranslation();
  const lockReason = useSessionState((state) => state.lockReason) ?? "idle";
  const canUnlockWithDevice = useCanUnlockWithDevice() && lockReason !== "refresh_rejected";
  const { unlockWithDevice } = useSessionActions();
  const unlock = useAction(() => unlockWithDevice(t("auth.unlockPrompt")));
  const requestCode = useAction(onRequestCode);

  return (
    <AuthLayout
      title={t("auth.lockedTitle")}
      message={t(`auth.lockMessages.${lockReason}`)}
      footer={
        <>
          {canUnlockWithDevice && (
            <Button
              label={t("auth.unlock")}
              icon="fingerprint"
              className="mb-2"
              onPress={unlock.runAction}
            />
          )}
          <Button
            label={t("auth.emailMeCode")}
            variant={canUnlockWithDevice ? "secondary" : "primary"}
            isLoading={requestCode.isRunning}
            onPress={requestCode.runAction}
          />
          <Button label={t("auth.useAnotherEmail")} variant="plain" onPress={onChangeEmail} />
        </>
      }
    >
      <ListRow
        icon="lock"
        tone="lime"
        title={email}
        description={t("auth.lockKeepsData")}
        isPadded={false}
      />
    </AuthLayout>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AuthLayout } from "@/components/auth/auth-layout";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { useAction } from "@/hooks/use-action";

interface LinkStepProps {
  email: string;
  onSubmit: () => Promise<void>;
  onCancel: () => void;
}

/** Asks first, because anyone can send a link that signs in to their own account. */
export function LinkStep({ email, onSubmit, onCancel }: LinkStepProps): ReactElement {
  const { t } = useTranslation();
  const submit = useAction(onSubmit);
  return (
    <AuthLayout
      title={t("auth.link.title")}
      message={t("auth.link.message")}
      footer={
        <>
          <Button
            label={t("auth.signIn")}
            isLoading={submit.isRunning}
            onPress={submit.runAction}
          />
          <Button label={t("auth.link.notMe")} variant="plain" onPress={onCancel} />
        </>
      }
    >
      <ListRow icon="mail" tone="lime" title={email} isPadded={false} />
    </AuthLayout>
  );
}

export function ExpiredLinkStep({ email, onSubmit, onCancel }: LinkStepProps): ReactElement {
  const { t } = useTranslation();
  const requestCode = useAction(onSubmit);
  return (
    <AuthLayout
      title={t("auth.link.expiredTitle")}
      message={t("errors.link_expired")}
      footer={
        <>
          <Button
            label={t("auth.emailMeCode")}
            isLoading={requestCode.isRunning}
            onPress={requestCode.runAction}
          />
          <Button label={t("auth.backToSignIn")} variant="plain" onPress={onCancel} />
        </>
      }
    >
      <ListRow icon="mail" tone="warning" title={email} isPadded={false} />
    </AuthLayout>
  );
}

interface LinkRequiredStepProps {
  email: string;
  cause: "guesses" | "requests";
  onEnterCode: () => void;
  onCancel: () => void;
}

export function LinkRequiredStep({
  email,
  cause,
  onEnterCode,
  onCancel,
}: LinkRequiredStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthLayout
      title={t("auth.link.requiredTitle")}
      message={t(cause === "guesses" ? "errors.code_checks_paused" : "auth.link.tooManyRequests")}
      footer={
        <>
          {cause === "requests" && (
            <Button label={t("auth.link.enterCode")} variant="secondary" onPress={onEnterCode} />
          )}
          <Button
            label={t("auth.backToSignIn")}
            variant={cause === "requests" ? "plain" : "secondary"}
            onPress={onCancel}
          />
        </>
      }
    >
      <ListRow
        icon="mail"
        tone="info"
        title={email}
        description={t("auth.link.requiredHint")}
        isPadded={false}
      />
    </AuthLayout>
  );
}

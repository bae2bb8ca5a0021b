import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { AuthLayout } from "@/components/auth/auth-layout";
import { ServerAddressRow } from "@/components/auth/server-address-row";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-fields";
import { EMAIL_INPUT_PROPS } from "@/components/ui/text-field";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { emailSchema } from "@/lib/validation";
import { useSessionState } from "@/providers/session-provider";

interface EmailStepProps {
  accessory: ReactNode;
  onSubmit: (email: string) => Promise<void>;
  onBack?: () => void;
}

const schema = z.object({ email: emailSchema });

export function EmailStep({ accessory, onSubmit, onBack }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const wasDeactivated = useSessionState((state) => state.wasDeactivated);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: "" } });
  const submit = useFormSubmit(form, ({ email }) => onSubmit(email));

  return (
    <AuthLayout
      title={t("auth.welcomeTitle")}
      message={t("auth.welcomeMessage")}
      footer={
        <>
          <Button
            label={t("auth.sendCode")}
            isLoading={submit.isRunning}
            onPress={submit.runAction}
          />
          {onBack && <Button label={t("common.back")} variant="plain" onPress={onBack} />}
        </>
      }
    >
      {wasDeactivated && (
        <Banner tone="danger" icon="personOff" message={t("errors.account_deactivated")} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t("auth.email")}
        placeholder={t("auth.emailPlaceholder")}
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submit.runAction}
      />
      <ServerAddressRow />
      {accessory}
    </AuthLayout>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ANONYMOUS, apiStore } from "@/api/client";
import { type AppError, convertToAppError, translateError } from "@/api/errors";
import { checkHealth } from "@/api/generated/api";
import { AuthLayout } from "@/components/auth/auth-layout";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-fields";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { parseServerAddress } from "@/lib/api-url";
import { i18n } from "@/locales/i18n";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";

const schema = z.object({
  address: z
    .string()
    .transform(parseServerAddress)
    .pipe(z.string({ error: () => i18n.t("auth.server.invalid") })),
});

function describeFailure(error: AppError): string {
  if (error.code === "certificate_untrusted") return translateError(error);
  return i18n.t(error.status === 0 ? "auth.server.unreachable" : "auth.server.notKoridor");
}

/** Returns the message for the user, or null if a Koridor server answers at `baseURL`. */
function findServerProblem(baseURL: string): Promise<string | null> {
  return checkHealth({ ...ANONYMOUS, baseURL }).then(
    (health) => (health?.status === "ok" ? null : i18n.t("auth.server.notKoridor")),
    (error: unknown) => describeFailure(convertToAppError(error)),
  );
}

/** The first screen of a build that serves many hospitals. */
export function ServerAddressScreen(): ReactElement {
  const { t } = useTranslation();
  const previousUrl = useSettingsStore((state) => state.serverUrl);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { address: previousUrl?.replace("https://", "") ?? "" },
  });
  const submit = useFormSubmit(form, async ({ address: serverUrl }) => {
    const message = await findServerProblem(serverUrl);
    if (message) {
      form.setError("address", { message }, { shouldFocus: true });
      return false;
    }
    updateSettings({ serverUrl });
    apiStore.setState({ baseUrl: serverUrl });
  });

  return (
    <AuthLayout
      title={t("auth.server.title")}
      message={t("auth.server.message")}
      footer={
        <Button
          label={t("auth.server.connect")}
          isLoading={submit.isRunning}
          onPress={submit.runAction}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="address"
        label={t("auth.server.address")}
        placeholder={t("auth.server.placeholder")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit.runAction}
      />
    </AuthLayout>
  );
}

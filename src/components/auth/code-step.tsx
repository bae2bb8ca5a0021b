import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import { convertToAppError, translateError } from "@/api/errors";
import { AuthLayout } from "@/components/auth/auth-layout";
import { CODE_LENGTH, CodeInput } from "@/components/auth/code-input";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useCountdown } from "@/hooks/auth/use-countdown";
import { useAction } from "@/hooks/use-action";

interface CodeStepProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

const RESEND_DELAY_SECONDS = 30;

export function CodeStep({
  email,
  onSubmit,
  onResend,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const [error, setError] = useState<string>();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function showCodeError(cause: unknown): false {
    const appError = convertToAppError(cause);
    if (appError.params.field !== "code") throw appError;
    setCode("");
    setError(translateError(appError));
    return false;
  }

  const submit = useAction(async (value: string) => {
    if (value.length === CODE_LENGTH) return onSubmit(value).catch(showCodeError);
    setError(t("auth.codeIncomplete"));
    return false;
  });
  const resend = useAction(() => onResend().then(restartCountdown));

  function changeCode(value: string): void {
    setCode(value);
    setError(undefined);
    if (value.length === CODE_LENGTH) void submit.runAction(value);
  }

  // Above the keyboard of a small phone, a second footer button would cover the code.
  const changeEmailButton = (
    <Button label={t("auth.useAnotherEmail")} variant="plain" onPress={onChangeEmail} />
  );

  return (
    <AuthLayout
      title={t("auth.codeTitle")}
      message={
        <>
          {`${t("auth.codeMessage")}\n`}
          <Text variant="strong">{email}</Text>
        </>
      }
      footer={
        <>
          <Button
            label={t("auth.signIn")}
            isLoading={submit.isRunning}
            onPress={() => submit.runAction(code)}
          />
          {!isKeyboardVisible && changeEmailButton}
        </>
      }
    >
      <CodeInput value={code} error={error} onChange={changeCode} />
      {remainingSeconds > 0 ? (
        <Text variant="caption" color="content-secondary">
          {t("auth.resendIn", { seconds: String(remainingSeconds).padStart(2, "0") })}
        </Text>
      ) : (
        <Button
          label={t("auth.resend")}
          variant="secondary"
          size="small"
          className="self-start"
          isLoading={resend.isRunning}
          onPress={resend.runAction}
        />
      )}
      <Text variant="caption" color="content-secondary">
        {t("auth.noMailHint")}
      </Text>
      {isKeyboardVisible && changeEmailButton}
    </AuthLayout>
  );
}

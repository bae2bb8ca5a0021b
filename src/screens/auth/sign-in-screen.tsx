import type { ReactElement, ReactNode } from "react";

import { CodeStep } from "@/components/auth/code-step";
import { CreateFacilityStep } from "@/components/auth/create-facility-step";
import { EmailStep } from "@/components/auth/email-step";
import { LockStep } from "@/components/auth/lock-step";
import { NoMembershipStep } from "@/components/auth/no-membership-step";
import { type SignInStep, useSignIn } from "@/hooks/auth/use-sign-in";
import { useBackButton } from "@/hooks/use-back-button";

interface SignInScreenProps {
  /** The address of the locked session, if there is one. */
  lockedEmail: string | null;
  accessory: ReactNode;
}

export function SignInScreen({ lockedEmail, accessory }: SignInScreenProps): ReactElement {
  const initialStep: SignInStep = lockedEmail
    ? { name: "locked", email: lockedEmail }
    : { name: "email" };
  const { step, setStep, sendCode, submitCode, submitFacility } = useSignIn(initialStep);
  const changeEmail = (): void => setStep({ name: "email" });
  // Going back from the facility form would lose its text.
  const canGoBack = step.name !== initialStep.name && step.name !== "createFacility";
  useBackButton(canGoBack, () => setStep(initialStep));

  switch (step.name) {
    case "email":
      return (
        <EmailStep
          accessory={accessory}
          onSubmit={sendCode}
          onBack={lockedEmail ? () => setStep(initialStep) : undefined}
        />
      );
    case "locked":
      return (
        <LockStep
          email={step.email}
          onRequestCode={() => sendCode(step.email)}
          onChangeEmail={changeEmail}
        />
      );
    case "code":
      return (
        <CodeStep
          email={step.email}
          onSubmit={(code) => submitCode(step.email, code)}
          onResend={() => sendCode(step.email)}
          onChangeEmail={changeEmail}
        />
      );
    case "noMembership":
      return <NoMembershipStep email={step.email} onChangeEmail={changeEmail} />;
    case "createFacility":
      return (
        <CreateFacilityStep
          onSubmit={(values) => submitFacility(step.email, step.token, values)}
          onJoinInstead={() => setStep({ name: "noMembership", email: step.email })}
        />
      );
  }
}

import type { ReactElement, ReactNode } from "react";

import { CodeStep } from "@/components/auth/code-step";
import { CreateFacilityStep } from "@/components/auth/create-facility-step";
import { EmailStep } from "@/components/auth/email-step";
import { ExpiredLinkStep, LinkRequiredStep, LinkStep } from "@/components/auth/link-steps";
import { LockStep } from "@/components/auth/lock-step";
import { NoMembershipStep } from "@/components/auth/no-membership-step";
import { type SignInStep, useSignIn } from "@/hooks/auth/use-sign-in";
import { useBackButton } from "@/hooks/use-back-button";
import type { SignInLink } from "@/lib/sign-in-link";

interface SignInScreenProps {
  /** The address of the locked session, if there is one. */
  lockedEmail: string | null;
  /** The link of a sign-in mail that has just been opened. */
  link: SignInLink | null;
  accessory: ReactNode;
}

export function SignInScreen({ lockedEmail, link, accessory }: SignInScreenProps): ReactElement {
  const initialStep: SignInStep = lockedEmail
    ? { name: "locked", email: lockedEmail }
    : { name: "email" };
  const { step, setStep, sendCode, submitCode, submitLink, submitFacility } = useSignIn(
    link ? { name: "link", ...link } : initialStep,
  );
  const goBack = (): void => setStep(initialStep);
  const changeEmail = (): void => setStep({ name: "email" });
  // Going back from the facility form would lose its text.
  const canGoBack = step.name !== initialStep.name && step.name !== "createFacility";
  useBackButton(canGoBack, goBack);

  switch (step.name) {
    case "email":
      return (
        <EmailStep
          accessory={accessory}
          onSubmit={sendCode}
          onBack={lockedEmail ? goBack : undefined}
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
    case "link":
      return <LinkStep email={step.email} onSubmit={() => submitLink(step)} onCancel={goBack} />;
    case "expiredLink":
      return (
        <ExpiredLinkStep
          email={step.email}
          onSubmit={() => sendCode(step.email)}
          onCancel={goBack}
        />
      );
    case "linkRequired":
      return (
        <LinkRequiredStep
          email={step.email}
          cause={step.cause}
          onEnterCode={() => setStep({ name: "code", email: step.email })}
          onCancel={goBack}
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

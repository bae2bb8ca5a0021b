import { useState } from "react";

import { ANONYMOUS } from "@/api/client";
import { createFacility, requestCode, verifyCode } from "@/api/generated/api";
import type { FacilityCreate } from "@/api/generated/api.schemas";
import { useSessionActions } from "@/providers/session-provider";
import { useSettingsStore } from "@/stores/settings-store";

export type FacilityValues = Pick<FacilityCreate, "name" | "adminFullName" | "leaveCounting">;

export type SignInStep =
  | { name: "email" }
  | { name: "locked" | "code" | "noMembership"; email: string }
  | { name: "createFacility"; email: string; token: string };

interface SignInFlow {
  step: SignInStep;
  setStep: (step: SignInStep) => void;
  sendCode: (email: string) => Promise<void>;
  submitCode: (email: string, code: string) => Promise<void>;
  submitFacility: (email: string, token: string, values: FacilityValues) => Promise<void>;
}

export function useSignIn(initialStep: SignInStep): SignInFlow {
  const language = useSettingsStore((state) => state.language);
  const { startSession } = useSessionActions();
  const [step, setStep] = useState(initialStep);

  return {
    step,
    setStep,
    async sendCode(email) {
      await requestCode({ email, language }, ANONYMOUS);
      setStep({ name: "code", email });
    },
    async submitCode(email, code) {
      const { tokens, facilityCreationToken: token } = await verifyCode(
        { email, code, language },
        ANONYMOUS,
      );
      if (tokens) await startSession(email, tokens);
      else
        setStep(token ? { name: "createFacility", email, token } : { name: "noMembership", email });
    },
    async submitFacility(email, facilityCreationToken, values) {
      await startSession(
        email,
        await createFacility({ ...values, facilityCreationToken, language }, ANONYMOUS),
      );
    },
  };
}

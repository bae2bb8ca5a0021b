import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { ANONYMOUS } from "@/api/client";
import { convertToAppError } from "@/api/errors";
import { createFacility, requestCode, verifyCode, verifyLink } from "@/api/generated/api";
import type { CodeRequest, FacilityCreate, SignInResult } from "@/api/generated/api.schemas";
import type { SignInLink } from "@/lib/sign-in-link";
import { loadPhoneKey } from "@/offline/phone-key";
import { useDevice } from "@/providers/device-provider";
import { useSessionActions } from "@/providers/session-provider";
import { useSettingsStore } from "@/stores/settings-store";

export type FacilityValues = Pick<
  FacilityCreate,
  | "name"
  | "adminFullName"
  | "leaveCounting"
  | "employmentType"
  | "civilServantCarryOver"
  | "workerCarryOver"
>;

export type SignInStep =
  | { name: "email" }
  | { name: "locked" | "code" | "noMembership" | "expiredLink"; email: string }
  | { name: "linkRequired"; email: string; cause: "guesses" | "requests" }
  | { name: "link" | "createFacility"; email: string; token: string };

interface SignInFlow {
  step: SignInStep;
  setStep: (step: SignInStep) => void;
  sendCode: (email: string) => Promise<void>;
  submitCode: (email: string, code: string) => Promise<void>;
  submitLink: (link: SignInLink) => Promise<void>;
  submitFacility: (email: string, token: string, values: FacilityValues) => Promise<void>;
}

/** Returns the step that explains a rejection which a retry cannot overcome. */
function findRejectionStep(cause: unknown, email: string): SignInStep | null {
  const { code, params } = convertToAppError(cause);
  if (code === "code_checks_paused") return { name: "linkRequired", email, cause: "guesses" };
  if (params.limitName === "codes") return { name: "linkRequired", email, cause: "requests" };
  return code === "link_expired" ? { name: "expiredLink", email } : null;
}

export function useSignIn(initialStep: SignInStep): SignInFlow {
  const language = useSettingsStore((state) => state.language);
  const { secureStore } = useDevice();
  const { startSession } = useSessionActions();
  const [step, setStep] = useState(initialStep);
  const [facilityId] = useState(randomUUID);

  async function sendForAddress(
    email: string,
    send: (request: CodeRequest) => Promise<void>,
  ): Promise<void> {
    const phoneKey = await loadPhoneKey(secureStore);
    await send({ email, language, phoneKey }).catch((cause: unknown) => {
      const rejectionStep = findRejectionStep(cause, email);
      if (!rejectionStep) throw cause;
      setStep(rejectionStep);
    });
  }

  async function applyResult(email: string, result: SignInResult): Promise<void> {
    const { tokens, facilityCreationToken: token } = result;
    if (tokens) return startSession(email, tokens);
    setStep(token ? { name: "createFacility", email, token } : { name: "noMembership", email });
  }

  return {
    step,
    setStep,
    sendCode: (email) =>
      sendForAddress(email, async (request) => {
        await requestCode(request, ANONYMOUS);
        setStep({ name: "code", email });
      }),
    submitCode: (email, code) =>
      sendForAddress(email, async (request) =>
        applyResult(email, await verifyCode({ ...request, code }, ANONYMOUS)),
      ),
    submitLink: ({ email, token }) =>
      sendForAddress(email, async (request) =>
        applyResult(email, await verifyLink({ ...request, linkToken: token }, ANONYMOUS)),
      ),
    async submitFacility(email, facilityCreationToken, values) {
      const phoneKey = await loadPhoneKey(secureStore);
      const body = { ...values, id: facilityId, facilityCreationToken, language, phoneKey };
      await startSession(email, await createFacility(body, ANONYMOUS));
    },
  };
}

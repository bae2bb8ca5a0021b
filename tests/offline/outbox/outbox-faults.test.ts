import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import fc from "fast-check";

import type { OutboxItem } from "@/api/generated/api.schemas";
import { useConnectionStore } from "@/stores/connection-store";

import { mockApi } from "../../support/fake-api";
import { buildResult, enqueueComment, parseItems } from "../../support/outbox";
import { openTestSession } from "../../support/user-session";

jest.mock("@/lib/backoff", () => ({ getRetryDelayMs: () => 0 }));

const FAULTS = ["none", "dropRequest", "loseResponse", "duplicateRequest"] as const;
const STEPS = ["edit", "edit", "restart", "goOffline", "goOnline"] as const;

/** A server that applies each item id once, behind a network with one fault per request. */
function mockFaultyServer(faults: (typeof FAULTS)[number][]) {
  const remainingFaults = [...faults];
  const appliedIds = new Set<string>();
  const appliedTexts: string[] = [];

  function applyItem(item: OutboxItem) {
    if (!appliedIds.has(item.id) && item.kind === "task.comment")
      appliedTexts.push(item.payload.text);
    appliedIds.add(item.id);
    return buildResult(item);
  }

  mockApi({
    "POST /sync/outbox": (request) => {
      const fault = remainingFaults.shift();
      if (fault === "dropRequest") throw new AxiosError("dropped", AxiosError.ERR_NETWORK);
      if (fault === "duplicateRequest") parseItems(request).forEach(applyItem);
      const results = parseItems(request).map(applyItem);
      if (fault === "loseResponse") throw new AxiosError("lost", AxiosError.ETIMEDOUT);
      return { results };
    },
  });
  return appliedTexts;
}

async function runSteps(steps: (typeof STEPS)[number][]) {
  await AsyncStorage.clear();
  let session = await openTestSession();
  const acknowledgedTexts: string[] = [];
  for (const [index, step] of [...steps, "goOnline"].entries()) {
    if (step === "edit") {
      await enqueueComment(session, `edit ${index}`);
      acknowledgedTexts.push(`edit ${index}`);
    } else if (step === "restart") {
      await session.close();
      session = await openTestSession(session.adapters);
    } else {
      useConnectionStore.setState({ isDeviceOnline: step === "goOnline" });
    }
  }
  await waitFor(() => expect(session.outbox.entries).toEqual([]), { interval: 2 });
  await session.close();
  return acknowledgedTexts;
}

test("every acknowledged edit is applied once and in order, whatever fails", async () => {
  const steps = fc.array(fc.constantFrom(...STEPS), { minLength: 5, maxLength: 25 });
  const faults = fc.array(fc.constantFrom(...FAULTS), { minLength: 3, maxLength: 20 });

  await fc.assert(
    fc.asyncProperty(steps, faults, async (generatedSteps, generatedFaults) => {
      const appliedTexts = mockFaultyServer(generatedFaults);

      const acknowledgedTexts = await runSteps(generatedSteps);

      expect(appliedTexts).toEqual(acknowledgedTexts);
    }),
    { seed: 20270109, numRuns: 100 },
  );
});

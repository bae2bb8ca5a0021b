import { act, renderHook } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { AppError } from "@/api/errors";
import { showErrorToast } from "@/components/ui/toast";
import { playCommitHaptic } from "@/device/haptics";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useFormSubmit } from "@/hooks/use-form-submit";

const mockRequestConfirmation = jest.fn();

jest.mock("@/components/ui/toast", () => ({ showErrorToast: jest.fn() }));
jest.mock("@/device/haptics", () => ({ playCommitHaptic: jest.fn() }));
jest.mock("@/providers/sheet-provider", () => ({ useConfirmation: () => mockRequestConfirmation }));

async function runConfirmedAction(perform: () => Promise<void>, isConfirmed: boolean) {
  mockRequestConfirmation.mockResolvedValue(isConfirmed);
  const { result } = renderHook(() =>
    useConfirmedAction(perform, { title: "Delete?", confirmLabel: "Delete" }),
  );
  await act(() => result.current.runAction());
}

async function submitForm(onSubmit: () => Promise<void>) {
  const { result } = renderHook(() =>
    useFormSubmit(useForm({ defaultValues: { name: "" } }), onSubmit),
  );
  await act(() => result.current.runAction());
}

beforeEach(() => jest.clearAllMocks());

test("a declined action does not run", async () => {
  const perform = jest.fn();

  await runConfirmedAction(perform, false);

  expect(perform).not.toHaveBeenCalled();
});

test("the retry of a failed action does not ask again", async () => {
  const perform = jest.fn().mockRejectedValueOnce(new Error("timeout"));
  await runConfirmedAction(perform, true);
  const retryAction = jest.mocked(showErrorToast).mock.lastCall?.[1];

  await act(async () => retryAction?.());

  expect(perform).toHaveBeenCalledTimes(2);
  expect(mockRequestConfirmation).toHaveBeenCalledTimes(1);
});

test("a saved form plays the haptic", async () => {
  await submitForm(async () => undefined);

  expect(playCommitHaptic).toHaveBeenCalledTimes(1);
});

test("a form with a rejected field plays no haptic", async () => {
  const error = new AppError(422, { code: "invalid_input", params: { field: "name" } });

  await submitForm(() => Promise.reject(error));

  expect(playCommitHaptic).not.toHaveBeenCalled();
});

import type { Confirmation } from "@/components/ui/confirm-sheet";
import { type Action, useAction } from "@/hooks/use-action";
import { useConfirmation } from "@/providers/sheet-provider";

/** An action that asks first. A retry after a failure does not ask again. */
export function useConfirmedAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
  confirmation: Confirmation | NoInfer<(...args: Arguments) => Confirmation>,
): Action<Arguments> {
  const requestConfirmation = useConfirmation();
  const { runAction, isRunning } = useAction(perform);

  return {
    isRunning,
    async runAction(...args) {
      if (isRunning) return false;
      const question = typeof confirmation === "function" ? confirmation(...args) : confirmation;
      return (await requestConfirmation(question)) && runAction(...args);
    },
  };
}

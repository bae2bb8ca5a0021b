import type { ReactElement } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

const DOUBLE_TAP_INTERVAL_MS = 400;

/** A button that turns into the next step when pressed. A double tap does not take both steps. */
export function StepButton(props: ButtonProps): ReactElement {
  const settledLabel = useDebouncedValue(props.label, DOUBLE_TAP_INTERVAL_MS);
  return <Button {...props} isDisabled={settledLabel !== props.label} />;
}

import { useState } from "react";

import type { SheetVisibility } from "@/components/ui/sheet";
import { useSheet } from "@/hooks/use-sheet";

interface ValueSheet<Value> {
  /** Stays set after closing, so that a save still in progress can show its result. */
  value: Value | undefined;
  open: (value: Value) => void;
  props: SheetVisibility;
}

/** Controls a sheet that is opened for a value, such as the id of a shift. */
export function useValueSheet<Value>(): ValueSheet<Value> {
  const sheet = useSheet();
  const [value, setValue] = useState<Value>();
  return {
    value,
    props: sheet.props,
    open(newValue) {
      setValue(newValue);
      sheet.open();
    },
  };
}

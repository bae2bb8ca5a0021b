import { useState } from "react";

import type { SheetVisibility } from "@/components/ui/sheet";

interface SheetControl {
  open: () => void;
  close: () => void;
  /** Spread onto the sheet. */
  props: SheetVisibility;
}

export function useSheet(): SheetControl {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return { open: () => setIsOpen(true), close, props: { isOpen, onClose: close } };
}

/**
 * BottomSheetModal is not used: a render during its dismissal adds its portal again, and nothing
 * removes that one. Here a sheet's portal always ends with the component that opened it.
 */
import { Portal, usePortal } from "@gorhom/portal";
import { type ReactElement, useId } from "react";

import { AnimatedSheet, type AnimatedSheetProps } from "@/components/ui/animated-sheet";

/** Shows a sheet above the screens. On unmount it slides out with its last content. */
export function SheetModal(props: Omit<AnimatedSheetProps, "isOpen">): ReactElement {
  const portalName = useId();
  const { updatePortal } = usePortal();

  function startClosing(removePortal: () => void): void {
    updatePortal(
      portalName,
      <AnimatedSheet key={portalName} {...props} isOpen={false} onClose={removePortal} />,
    );
  }

  return (
    <Portal name={portalName} handleOnUnmount={startClosing}>
      <AnimatedSheet key={portalName} {...props} isOpen />
    </Portal>
  );
}

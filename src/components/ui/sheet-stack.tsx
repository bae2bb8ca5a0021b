/** The open sheets, for Android's back button and for what a screen reader may reach. */
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from "react";
import { View } from "react-native";

import type { SheetVisibility } from "@/components/ui/sheet";
import { useBackButton } from "@/hooks/use-back-button";
import { useRequiredContext } from "@/hooks/use-required-context";

interface OpenSheet {
  id: string;
  close: () => void;
}

/** The top sheet is last. */
type SheetStackState = [sheets: OpenSheet[], setSheets: Dispatch<SetStateAction<OpenSheet[]>>];

const SheetStackContext = createContext<SheetStackState | null>(null);

function useSheetStack(): SheetStackState {
  return useRequiredContext(SheetStackContext, "SheetStackProvider");
}

export function SheetStackProvider({ children }: PropsWithChildren): ReactElement {
  const state = useState<OpenSheet[]>([]);
  return <SheetStackContext value={state}>{children}</SheetStackContext>;
}

/** Wraps the screens, since Android ignores `aria-modal` and iOS applies it only to siblings. */
export function ContentBehindSheets({ children }: PropsWithChildren): ReactElement {
  const [sheets] = useSheetStack();
  const isCovered = sheets.length > 0;
  return (
    <View
      // A collapsable view would reparent the screens whenever its props change.
      collapsable={false}
      className="flex-1"
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
    >
      {children}
    </View>
  );
}

/** Keeps a sheet on the stack while it is open. `isCovered` is true while another is above it. */
export function useSheetStackEntry({ isOpen, onClose }: SheetVisibility): { isCovered: boolean } {
  const id = useId();
  const [sheets, setSheets] = useSheetStack();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    setSheets((current) => [...current, { id, close: () => closeSheet() }]);
    return () => setSheets((current) => current.filter((sheet) => sheet.id !== id));
  }, [isOpen, id, setSheets]);
  useBackButton(isOpen, onClose);

  return { isCovered: sheets.slice(0, -1).some((sheet) => sheet.id === id) };
}

export function useCloseAllSheets(): () => void {
  const [sheets] = useSheetStack();
  return () => sheets.forEach((sheet) => sheet.close());
}

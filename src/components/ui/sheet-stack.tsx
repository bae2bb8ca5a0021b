/** Hides everything under the top sheet from VoiceOver and TalkBack. */
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from "react";
import { type AccessibilityProps, View } from "react-native";

/** The ids of the open sheets, the top one last. */
type SheetStackState = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

// The default serves closed sheets, which may be mounted outside a provider.
const SheetStackContext = createContext<SheetStackState>([[], () => undefined]);

// Android ignores `aria-modal`, and iOS applies it only to the dialog's siblings.
function getHiddenProps(isHidden: boolean): AccessibilityProps {
  return {
    accessibilityElementsHidden: isHidden,
    importantForAccessibility: isHidden ? "no-hide-descendants" : "auto",
  };
}

export function SheetStackProvider({ children }: PropsWithChildren): ReactElement {
  const state = useState<string[]>([]);
  return <SheetStackContext value={state}>{children}</SheetStackContext>;
}

/** Wraps the screens. A collapsable view would reparent them whenever its props change. */
export function ContentBehindSheets({ children }: PropsWithChildren): ReactElement {
  const [sheetIds] = use(SheetStackContext);
  return (
    <View collapsable={false} className="flex-1" {...getHiddenProps(sheetIds.length > 0)}>
      {children}
    </View>
  );
}

/** Keeps an open sheet on the stack, and returns props that hide it while another is above it. */
export function useSheetStackEntry(isOpen: boolean): AccessibilityProps {
  const sheetId = useId();
  const [sheetIds, setSheetIds] = use(SheetStackContext);

  useEffect(() => {
    if (!isOpen) return;
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [isOpen, sheetId, setSheetIds]);

  return getHiddenProps(sheetIds.slice(0, -1).includes(sheetId));
}

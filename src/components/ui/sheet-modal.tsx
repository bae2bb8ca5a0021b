import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { SheetVisibility } from "@/components/ui/sheet";
import { RADII } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

const FIXED_SNAP_POINTS = ["86%"];
const ANIMATION = { duration: 250 };

/** A text input inside a sheet must tell the sheet about the keyboard. */
export const IsInSheetContext = createContext(false);

interface SheetModalProps extends SheetVisibility {
  hasFixedHeight?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t("common.close")}
      accessibilityHint={t("common.closeSheetHint")}
    />
  );
}

function PresentedModal({
  isOpen,
  onClose,
  onDismiss,
  hasFixedHeight,
  children,
}: SheetModalProps & { onDismiss: () => void }): ReactElement {
  const colors = useThemeColors();
  const topInset = useSafeAreaInsets().top + 12;
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) return modalRef.current?.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onDismiss}
      stackBehavior="push"
      enableDynamicSizing={!hasFixedHeight}
      snapPoints={hasFixedHeight ? FIXED_SNAP_POINTS : undefined}
      maxDynamicContentSize={height - topInset - 24}
      topInset={topInset}
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      // An accessible container would hide the sheet's controls from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundStyle={{
        backgroundColor: colors["surface-raised"],
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        borderRadius: 0,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.outline, width: 40, height: 5 }}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </BottomSheetModal>
  );
}

/** Mounts a new modal for each opening, and keeps it until its closing animation ends. */
export function SheetModal(props: SheetModalProps): ReactElement | null {
  const [state, setState] = useState({ wasOpen: false, openCount: 0, dismissedCount: 0 });
  const { openCount } = state;
  if (props.isOpen !== state.wasOpen) {
    setState({
      ...state,
      wasOpen: props.isOpen,
      openCount: props.isOpen ? openCount + 1 : openCount,
    });
  }

  // A swipe or a tap on the backdrop dismisses the modal before its owner closes it.
  const isDismissed = state.dismissedCount >= openCount;
  const notifyOwner = useEffectEvent(() => props.isOpen && props.onClose());
  useEffect(() => {
    if (isDismissed) notifyOwner();
  }, [isDismissed]);

  if (isDismissed) return null;
  return (
    <PresentedModal
      key={openCount}
      {...props}
      onDismiss={() =>
        setState((current) => ({
          ...current,
          dismissedCount: Math.max(current.dismissedCount, openCount),
        }))
      }
    />
  );
}

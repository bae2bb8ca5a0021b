import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { SheetVisibility } from "@/components/ui/sheet";
import { useSheetStackEntry } from "@/components/ui/sheet-stack";
import { RADII } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

const FIXED_SNAP_POINTS = ["86%"];
const ANIMATION = { duration: 250 };

/** A text input inside a sheet must tell the sheet about the keyboard. */
export const IsInSheetContext = createContext(false);

export interface AnimatedSheetProps extends SheetVisibility {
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

/** Slides in on mount. It slides out on a swipe or once `isOpen` is false, then calls `onClose`. */
export function AnimatedSheet({
  isOpen,
  onClose,
  hasFixedHeight,
  children,
}: AnimatedSheetProps): ReactElement {
  const colors = useThemeColors();
  const topInset = useSafeAreaInsets().top + 12;
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const { isCovered } = useSheetStackEntry({ isOpen, onClose });
  const finishClosing = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) return;
    sheetRef.current?.forceClose();
    // A sheet that has not started to open has no closing animation, and reports none.
    const timeout = setTimeout(() => finishClosing(), ANIMATION.duration);
    return () => clearTimeout(timeout);
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      onClose={onClose}
      enablePanDownToClose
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
      <View
        collapsable={false}
        aria-hidden={!isOpen || isCovered}
        // A closing sheet ignores the second press of a double tap.
        style={{ flex: 1, pointerEvents: isOpen ? "auto" : "none" }}
      >
        <IsInSheetContext value>{children}</IsInSheetContext>
      </View>
    </BottomSheet>
  );
}

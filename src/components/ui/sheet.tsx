import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetModal } from "@/components/ui/sheet-modal";
import { useSheetStackEntry } from "@/components/ui/sheet-stack";
import { Text } from "@/components/ui/text";

export interface SheetVisibility {
  isOpen: boolean;
  onClose: () => void;
}

export interface SheetProps extends SheetVisibility {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

function SheetHeading({ title, subtitle }: Pick<SheetProps, "title" | "subtitle">): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {!!subtitle && <Text color="content-secondary">{subtitle}</Text>}
    </View>
  );
}

/** A bottom sheet as tall as its content. Its children are mounted only while it is visible. */
export function Sheet({ title, subtitle, children, ...visibility }: SheetProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  const hiddenProps = useSheetStackEntry(visibility.isOpen);
  return (
    <SheetModal {...visibility}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          {...hiddenProps}
          className="w-full max-w-content gap-3 self-center px-5 pt-1"
          style={{ paddingBottom }}
        >
          <SheetHeading title={title} subtitle={subtitle} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

/** A sheet of fixed height, for a BottomSheetFlatList between fixed controls. */
export function ListSheet({ title, subtitle, children, ...visibility }: SheetProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  const hiddenProps = useSheetStackEntry(visibility.isOpen);
  return (
    <SheetModal {...visibility} hasFixedHeight>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        {...hiddenProps}
        className="w-full max-w-content flex-1 gap-3 self-center px-5 pt-1"
        style={{ paddingBottom }}
      >
        <SheetHeading title={title} subtitle={subtitle} />
        {children}
      </View>
    </SheetModal>
  );
}

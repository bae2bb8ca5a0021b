import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetModal } from "@/components/ui/sheet-modal";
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

type SheetDialogProps = Pick<SheetProps, "title" | "subtitle" | "children"> & {
  className?: string;
};

function SheetDialog({
  title,
  subtitle,
  className = "",
  children,
}: SheetDialogProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className={`w-full max-w-content gap-3 self-center px-5 pt-1 ${className}`}
      style={{ paddingBottom }}
    >
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {!!subtitle && <Text color="content-secondary">{subtitle}</Text>}
      </View>
      {children}
    </View>
  );
}

/** A bottom sheet as tall as its content. Its children are mounted only while it is visible. */
export function Sheet({ isOpen, onClose, ...dialog }: SheetProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <SheetModal onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetDialog {...dialog} />
      </BottomSheetScrollView>
    </SheetModal>
  );
}

/** A sheet of fixed height, for a BottomSheetFlatList between fixed controls. */
export function ListSheet({ isOpen, onClose, ...dialog }: SheetProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <SheetModal onClose={onClose} hasFixedHeight>
      <SheetDialog {...dialog} className="flex-1" />
    </SheetModal>
  );
}

import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { useSheet } from "@/hooks/use-sheet";

export interface MenuAction extends Pick<ListRowProps, "title" | "description" | "icon" | "tone"> {
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, "children"> {
  actions: MenuAction[];
  /** Rendered under the actions. */
  children?: ReactNode;
}

export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            isPadded={false}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

/** The "more" button of a header, with its sheet. */
export function ActionMenu(props: Pick<ActionSheetProps, "title" | "actions">): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="more" label={t("common.moreActions")} onPress={sheet.open} />
      <ActionSheet {...sheet.props} {...props} />
    </>
  );
}

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfirmation } from "@/providers/sheet-provider";

/** Asks before the screen closes with unsaved changes, unless it closes because it is saving. */
export function useDiscardGuard(hasChanges: boolean, isSaving: () => boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSaving() ||
      (await requestConfirmation({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });
}

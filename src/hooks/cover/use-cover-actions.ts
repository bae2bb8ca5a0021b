import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { cancelCoverRequest, offerCover, withdrawCoverOffer } from "@/api/generated/api";
import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import type { ButtonProps } from "@/components/ui/button";
import { useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import type { CoverPermissions } from "@/lib/cover/cover-rules";
import { useConfirmation } from "@/providers/sheet-provider";

export type CoverAction = Pick<ButtonProps, "label" | "icon" | "variant" | "isLoading" | "onPress">;

/** What the user may do with the request besides accepting an offer, the main action first. */
export function useCoverActions(
  request: CoverRequestDetail,
  permissions: CoverPermissions,
): CoverAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const offer = useAction(useServerMutation(offerCover, ["cover"]));
  const withdrawal = useAction(useServerMutation(withdrawCoverOffer, ["cover"]));
  const cancellation = useAction(useServerMutation(cancelCoverRequest, ["cover"]));

  async function cancelRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("cover.cancelTitle"),
      message: t("cover.cancelMessage"),
      confirmLabel: t("cover.cancelConfirm"),
      cancelLabel: t("cover.keep"),
      isDestructive: true,
    });
    if (isConfirmed) await cancellation.run(request.id);
  }

  const actions: (CoverAction | false)[] = [
    permissions.canOffer && {
      label: t("cover.offer"),
      icon: "swap",
      isLoading: offer.isRunning,
      onPress: () => offer.run(request.id),
    },
    permissions.canWithdraw && {
      label: t("cover.withdraw"),
      icon: "undo",
      variant: "secondary",
      isLoading: withdrawal.isRunning,
      onPress: () => withdrawal.run(request.id),
    },
    permissions.canOpenWeek && {
      label: t("cover.openWeek"),
      icon: "calendar",
      variant: "secondary",
      onPress: () => navigation.navigate("ShiftWeek", { weekId: request.weekId }),
    },
    permissions.canCancel && {
      label: t("cover.cancel"),
      icon: "cancel",
      variant: "danger",
      isLoading: cancellation.isRunning,
      onPress: cancelRequest,
    },
  ];
  return actions.filter((action) => action !== false);
}

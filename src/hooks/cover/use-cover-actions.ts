import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { cancelCoverRequest, offerCover, withdrawCoverOffer } from "@/api/generated/api";
import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import type { ButtonProps } from "@/components/ui/button";
import { useAction } from "@/hooks/use-action";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import type { CoverPermissions } from "@/lib/cover/cover-rules";

export type CoverAction = Pick<ButtonProps, "label" | "icon" | "variant" | "isLoading" | "onPress">;

/** What the user may do with the request besides accepting an offer, the main action first. */
export function useCoverActions(
  request: CoverRequestDetail,
  permissions: CoverPermissions,
): CoverAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offer = useAction(useServerMutation(offerCover, ["cover"]));
  const withdrawal = useAction(useServerMutation(withdrawCoverOffer, ["cover"]));
  const sendCancellation = useServerMutation(cancelCoverRequest, ["cover"]);
  const cancellation = useConfirmedAction(() => sendCancellation(request.id), {
    title: t("cover.cancelTitle"),
    message: t("cover.cancelMessage"),
    confirmLabel: t("cover.cancelConfirm"),
    cancelLabel: t("cover.keep"),
    isDestructive: true,
  });

  const actions: (CoverAction | false)[] = [
    permissions.canOffer && {
      label: t("cover.offer"),
      icon: "swap",
      isLoading: offer.isRunning,
      onPress: () => offer.runAction(request.id),
    },
    permissions.canWithdraw && {
      label: t("cover.withdraw"),
      icon: "undo",
      variant: "secondary",
      isLoading: withdrawal.isRunning,
      onPress: () => withdrawal.runAction(request.id),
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
      onPress: cancellation.runAction,
    },
  ];
  return actions.filter((action) => action !== false);
}

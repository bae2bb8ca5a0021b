import { useTranslation } from "react-i18next";

import { convertToAppError } from "@/api/errors";
import { acceptCoverOffer, getShiftWeekById } from "@/api/generated/api";
import type { CoverAcceptance, CoverRequestDetail } from "@/api/generated/api.schemas";
import { useConflictMessages } from "@/hooks/shifts/use-conflict-messages";
import { useRethrowWithStaffNames } from "@/hooks/shifts/use-rethrow-with-staff-names";
import { type Action, useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useStaffName } from "@/hooks/use-staff-name";
import { getErrorWarnings } from "@/lib/shifts/describe-conflicts";
import { useConfirmation } from "@/providers/sheet-provider";

export function useAcceptCoverOffer(request: CoverRequestDetail): Action<[staffId: string]> {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const requestConfirmation = useConfirmation();
  const { confirmWarnings } = useConflictMessages();
  const rethrowWithStaffNames = useRethrowWithStaffNames();
  const sendAcceptance = useServerMutation(
    (acceptance: CoverAcceptance) =>
      acceptCoverOffer(request.id, acceptance).catch(rethrowWithStaffNames),
    ["cover", "shifts"],
  );

  /** Accepting submits the whole working copy, so the question counts its other changes. */
  async function confirmAcceptance(staffId: string): Promise<boolean> {
    const { changes } = await getShiftWeekById(request.weekId);
    return requestConfirmation({
      title: t("cover.acceptTitle", { name: getStaffName(staffId) }),
      message: t("cover.acceptMessage", { count: changes.length }),
      confirmLabel: t("cover.acceptConfirm"),
    });
  }

  return useAction(async (staffId) => {
    if (!(await confirmAcceptance(staffId))) return false;
    await sendAcceptance({ staffId }).catch(async (cause: unknown) => {
      const warnings = getErrorWarnings(convertToAppError(cause));
      if (warnings.length === 0) throw cause;
      if (await confirmWarnings(warnings)) {
        await sendAcceptance({ staffId, confirmedWarnings: warnings });
      }
    });
  });
}

import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { convertToAppError } from "@/api/errors";
import { createCoverRequest } from "@/api/generated/api";
import type { CoverRequestCreate } from "@/api/generated/api.schemas";
import { useFindPendingCover } from "@/hooks/cover/use-cover-requests";
import { type Action, useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useStaffName } from "@/hooks/use-staff-name";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";

/** Resolves with the id of the new request, or of the one that someone else made first. */
async function getOrCreateRequestId(assignment: CoverRequestCreate): Promise<string> {
  try {
    return (await createCoverRequest(assignment)).id;
  } catch (cause) {
    const { code, params } = convertToAppError(cause);
    if (code !== "cover_already_requested") throw cause;
    return String(params.requestId);
  }
}

/** Opens the assignment's cover request. Without one, it confirms and creates it first. */
export function useRequestCover(): Action<[CoverRequestCreate]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff } = useDirectory();
  const getStaffName = useStaffName();
  const requestConfirmation = useConfirmation();
  const findPendingCover = useFindPendingCover();
  const sendRequest = useServerMutation(getOrCreateRequestId, ["cover"]);

  async function confirmAndCreate(assignment: CoverRequestCreate): Promise<string | undefined> {
    const subject = assignment.staffId === currentStaff.id ? "own" : "other";
    const name = getStaffName(assignment.staffId);
    const isConfirmed = await requestConfirmation({
      title: t(`cover.confirmRequest.${subject}.title`, { name }),
      message: t(`cover.confirmRequest.${subject}.message`),
      confirmLabel: t("cover.sendRequest"),
    });
    return isConfirmed ? sendRequest(assignment) : undefined;
  }

  return useAction(async ({ shiftId, staffId }) => {
    const assignment = { shiftId, staffId };
    const requestId = findPendingCover(assignment)?.id ?? (await confirmAndCreate(assignment));
    if (!requestId) return false;
    navigation.navigate("CoverRequest", { requestId });
  });
}

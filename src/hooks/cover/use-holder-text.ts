import { useTranslation } from "react-i18next";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { useFormatters } from "@/hooks/use-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { useDirectory } from "@/providers/directory-provider";

/** The one line that says who is on the request's shift now. */
export function useHolderText(request: CoverRequestDetail): string {
  const { t } = useTranslation();
  const { currentStaff } = useDirectory();
  const { formatTime } = useFormatters();
  const getStaffName = useStaffName();
  const { holderId, staffId, replacementId, handoverAt } = request;
  const subject = (holderId ?? staffId) === currentStaff.id ? "self" : "other";
  const name = getStaffName(holderId ?? staffId);

  if (holderId === null && replacementId !== null) {
    return t("cover.holder.neither", { name, replacement: getStaffName(replacementId) });
  }
  if (holderId === null) return t(`cover.holder.${subject}.removed`, { name });
  if (request.isHolderUnavailable) return t(`cover.holder.${subject}.unavailable`, { name });
  if (handoverAt !== null && holderId === replacementId) {
    return t(`cover.holder.${subject}.worksFrom`, { name, time: formatTime(handoverAt) });
  }
  return t(`cover.holder.${subject}.works`, { name });
}

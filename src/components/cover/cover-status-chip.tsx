import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CoverRequestDetail } from "@/api/generated/api.schemas";
import { Chip } from "@/components/ui/chip";
import { COVER_STATE_STYLES } from "@/constants/cover";
import { type CoverAssignment, useFindPendingCover } from "@/hooks/cover/use-cover-requests";
import { useNow } from "@/hooks/use-now";
import { getCoverState } from "@/lib/cover/cover-rules";

export function CoverRequestChip({ request }: { request: CoverRequestDetail }): ReactElement {
  const { t } = useTranslation();
  const state = getCoverState(request, useNow());
  return <Chip label={t(`cover.states.${state}`)} {...COVER_STATE_STYLES[state]} />;
}

/** Marks a person's shift while it has a pending cover request. */
export function CoverStatusChip(assignment: CoverAssignment): ReactElement | null {
  const findPendingCover = useFindPendingCover();
  const request = findPendingCover(assignment);
  return request ? <CoverRequestChip request={request} /> : null;
}

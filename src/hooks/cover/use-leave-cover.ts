import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { openLeaveCover } from "@/api/generated/api";
import type { LeaveRequestDetail } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { useFindPendingCover } from "@/hooks/cover/use-cover-requests";
import { useNow } from "@/hooks/use-now";
import { useServerMutation } from "@/hooks/use-server-mutation";

export type LeaveShifts = Pick<LeaveRequestDetail, "request" | "affectedShifts">;

interface LeaveCover {
  /** The published shifts for which `openCover` would ask the department. */
  uncoveredCount: number;
  hasOpenCover: boolean;
  openCover: () => Promise<void>;
}

export function useLeaveCover({ request, affectedShifts }: LeaveShifts): LeaveCover {
  const findPendingCover = useFindPendingCover();
  const now = useNow();
  const [id, setId] = useState(randomUUID);
  const sendRequests = useServerMutation(() => openLeaveCover(request.id, { id }), ["cover"]);
  const covers = affectedShifts
    .filter(({ endAt }) => Date.parse(endAt) > now)
    .flatMap(({ publishedShiftId }) => publishedShiftId ?? [])
    .slice(0, API_LIMITS.OpenedCover.requestIds.maxItems)
    .map((shiftId) => findPendingCover({ shiftId, staffId: request.staffId }));

  return {
    // A request to one colleague is opened to everyone.
    uncoveredCount: covers.filter((cover) => !cover || cover.inviteeId).length,
    hasOpenCover: covers.some(Boolean),
    async openCover() {
      await sendRequests();
      setId(randomUUID());
    },
  };
}

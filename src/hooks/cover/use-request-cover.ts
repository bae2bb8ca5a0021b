import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { convertToAppError } from "@/api/errors";
import { createCoverRequest } from "@/api/generated/api";
import type { CoverRequestCreate } from "@/api/generated/api.schemas";
import { type CoverAssignment, useFindPendingCover } from "@/hooks/cover/use-cover-requests";
import { type Action, useAction } from "@/hooks/use-action";
import { useServerMutation } from "@/hooks/use-server-mutation";

/** Returns a function that opens the assignment's request, or else the screen that makes one. */
export function useOpenCover(): (assignment: CoverAssignment) => void {
  const navigation = useNavigation();
  const findPendingCover = useFindPendingCover();
  return ({ shiftId, staffId }) => {
    const request = findPendingCover({ shiftId, staffId });
    if (request) navigation.navigate("CoverRequest", { requestId: request.id });
    else navigation.navigate("NewCoverRequest", { shiftId, staffId });
  };
}

/** Resolves with the id of the new request, or of the one that someone else made first. */
async function getOrCreateRequestId(values: CoverRequestCreate): Promise<string> {
  try {
    return (await createCoverRequest(values)).id;
  } catch (cause) {
    const { code, params } = convertToAppError(cause);
    if (code !== "cover_already_requested") throw cause;
    return String(params.requestId);
  }
}

/** Asks one colleague, or everyone for null, and replaces the screen with the request. */
export function useRequestCover({
  shiftId,
  staffId,
}: CoverAssignment): Action<[inviteeId: string | null]> {
  const navigation = useNavigation();
  const [id] = useState(randomUUID);
  const sendRequest = useServerMutation(getOrCreateRequestId, ["cover"]);
  return useAction(async (inviteeId) => {
    const requestId = await sendRequest({ id, shiftId, staffId, inviteeId });
    navigation.dispatch(StackActions.replace("CoverRequest", { requestId }));
  });
}

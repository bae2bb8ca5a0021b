import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { approveLeave, cancelLeave, recordSickLeave, rejectLeave } from "@/api/generated/api";
import type {
  LeaveRequestCreate,
  LeaveRequestRead,
  SickLeaveCreate,
} from "@/api/generated/api.schemas";
import { useOutboxItem, useQueueEdit, useSubmitEdit } from "@/hooks/outbox/use-outbox";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useConfirmation } from "@/providers/sheet-provider";

const DECISION_REQUESTS = { approve: approveLeave, reject: rejectLeave, cancel: cancelLeave };

export type LeaveDecisionKind = keyof typeof DECISION_REQUESTS;

/** The returned function resolves with the id of the new request. */
export function useRequestLeave(
  replacedSequence?: number,
): (payload: LeaveRequestCreate) => Promise<string> {
  const submitEdit = useSubmitEdit();
  const rejectedItem = useOutboxItem(replacedSequence, "leave.request");
  return async (payload) => {
    const recordId = rejectedItem?.recordId ?? randomUUID();
    await submitEdit({ kind: "leave.request", recordId, payload }, { replacedSequence });
    return recordId;
  };
}

/** The returned function asks for confirmation first. */
export function useWithdrawLeave(requestId: string): () => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const queueEdit = useQueueEdit();
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t("leave.withdrawal.title"),
      message: t("leave.withdrawal.message"),
      confirmLabel: t("leave.withdrawal.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await queueEdit({ kind: "leave.withdraw", recordId: requestId });
  };
}

export function useDecideLeave(
  requestId: string,
  kind: LeaveDecisionKind,
): (note: string) => Promise<LeaveRequestRead> {
  return useServerMutation(
    (note: string) => DECISION_REQUESTS[kind](requestId, { note }),
    ["leave", "approvals", "cover"],
  );
}

export function useRecordSickLeave(): (values: SickLeaveCreate) => Promise<LeaveRequestRead> {
  const [id] = useState(randomUUID);
  return useServerMutation(
    (values: SickLeaveCreate) => recordSickLeave({ ...values, id }),
    ["leave"],
  );
}

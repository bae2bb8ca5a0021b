import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveRequestCreate } from "@/api/generated/api.schemas";
import { LeaveRequestForm } from "@/components/leave/leave-request-form";
import { QueryScreen } from "@/components/ui/query-screen";
import { useOwnLeave } from "@/hooks/leave/use-leave";
import { useRequestLeave } from "@/hooks/leave/use-leave-actions";
import { useOutboxItem } from "@/hooks/outbox/use-outbox";

export function NewLeaveRequestScreen({
  route,
}: StaticScreenProps<{ entrySequence: number } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnLeave();
  const entrySequence = route.params?.entrySequence;
  const rejectedItem = useOutboxItem(entrySequence, "leave.request");
  const requestLeave = useRequestLeave(entrySequence);

  async function submitForm(request: LeaveRequestCreate): Promise<void> {
    const requestId = await requestLeave(request);
    navigation.dispatch(StackActions.replace("LeaveRequest", { requestId }));
  }

  return (
    <QueryScreen title={t("leave.new")} query={query}>
      {(ownLeave) => (
        <LeaveRequestForm
          ownLeave={ownLeave}
          initialValues={rejectedItem?.payload}
          onSubmit={submitForm}
        />
      )}
    </QueryScreen>
  );
}

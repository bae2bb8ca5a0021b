import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveRequestCreate } from "@/api/generated/api.schemas";
import { LeaveRequestForm } from "@/components/leave/leave-request-form";
import { QueryScreen } from "@/components/ui/query-screen";
import { useOwnLeave } from "@/hooks/leave/use-leave";
import { useRequestLeave } from "@/hooks/leave/use-leave-actions";

export function NewLeaveRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnLeave();
  const requestLeave = useRequestLeave();

  async function submitForm(request: LeaveRequestCreate): Promise<void> {
    const requestId = await requestLeave(request);
    navigation.dispatch(StackActions.replace("LeaveRequest", { requestId }));
  }

  return (
    <QueryScreen title={t("leave.new")} query={query}>
      {(ownLeave) => <LeaveRequestForm ownLeave={ownLeave} onSubmit={submitForm} />}
    </QueryScreen>
  );
}

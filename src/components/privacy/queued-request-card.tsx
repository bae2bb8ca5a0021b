import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PrivacyRequestRead } from "@/api/generated/api.schemas";
import { PrivacyRequestCard } from "@/components/privacy/privacy-request-card";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { useCompletePrivacyRequest } from "@/hooks/privacy/use-privacy-actions";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function QueuedRequestCard({ request }: { request: PrivacyRequestRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatters();
  const getStaffName = useStaffName();
  const now = useNow();
  const completeRequest = useCompletePrivacyRequest(request);
  const { kind, staffId, createdAt } = request;
  const hasProfile = !useDirectory().getStaff(staffId)?.isAnonymized;

  return (
    <PrivacyRequestCard
      request={request}
      heading={
        <ListRow
          isPadded={false}
          leading={<Avatar staffId={staffId} />}
          title={getStaffName(staffId)}
          description={joinDetails(t(`privacy.kinds.${kind}`), formatRecentTime(createdAt, now))}
          onPress={hasProfile ? () => navigation.navigate("StaffProfile", { staffId }) : undefined}
        />
      }
      pendingAction={
        <Button
          label={t(`privacy.complete.${kind}.action`)}
          variant={kind === "deletion" ? "danger" : "primary"}
          size="small"
          isLoading={completeRequest.isRunning}
          onPress={completeRequest.run}
        />
      }
    />
  );
}

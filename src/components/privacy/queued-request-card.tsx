import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PrivacyRequestRead } from "@/api/generated/api.schemas";
import { PrivacyRequestCard } from "@/components/privacy/privacy-request-card";
import { Button } from "@/components/ui/button";
import { PersonRow } from "@/components/ui/person-row";
import {
  useCompletePrivacyRequest,
  useWithdrawPrivacyRequest,
} from "@/hooks/privacy/use-privacy-actions";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function QueuedRequestCard({ request }: { request: PrivacyRequestRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  const completeRequest = useCompletePrivacyRequest(request);
  const { kind, staffId, createdAt } = request;
  const withdrawRequest = useWithdrawPrivacyRequest(request.id);
  const staff = useDirectory().getStaff(staffId);
  const hasProfile = !staff?.isAnonymized;

  return (
    <PrivacyRequestCard
      request={request}
      heading={
        <PersonRow
          isPadded={false}
          staffId={staffId}
          description={joinDetails(t(`privacy.kinds.${kind}`), formatRecentTime(createdAt, now))}
          onPress={hasProfile ? () => navigation.navigate("StaffProfile", { staffId }) : undefined}
        />
      }
      pendingAction={
        <>
          <Button
            label={t(`privacy.complete.${kind}.action`)}
            variant={kind === "deletion" ? "danger" : "primary"}
            size="small"
            isLoading={completeRequest.isRunning}
            onPress={completeRequest.runAction}
          />
          {hasProfile && !staff?.isActive && (
            <Button
              label={t("privacy.withdraw.action")}
              variant="secondary"
              size="small"
              isLoading={withdrawRequest.isRunning}
              onPress={withdrawRequest.runAction}
            />
          )}
        </>
      }
    />
  );
}

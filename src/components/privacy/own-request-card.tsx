import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PrivacyRequestRead } from "@/api/generated/api.schemas";
import { PrivacyRequestCard } from "@/components/privacy/privacy-request-card";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { PRIVACY_KIND_STYLES } from "@/constants/privacy";
import { useWithdrawPrivacyRequest } from "@/hooks/privacy/use-privacy-actions";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";

export function OwnRequestCard({ request }: { request: PrivacyRequestRead }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const withdrawRequest = useWithdrawPrivacyRequest(request.id);

  return (
    <PrivacyRequestCard
      request={request}
      heading={
        <ListRow
          {...PRIVACY_KIND_STYLES[request.kind]}
          isPadded={false}
          title={t(`privacy.kinds.${request.kind}`)}
          description={formatDateTime(request.createdAt, now)}
        />
      }
      pendingAction={
        <Button
          label={t("privacy.withdraw.action")}
          variant="secondary"
          size="small"
          isLoading={withdrawRequest.isRunning}
          onPress={withdrawRequest.runAction}
        />
      }
    />
  );
}

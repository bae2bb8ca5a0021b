import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PrivacyRequestKind } from "@/api/generated/api.schemas";
import { ListRow } from "@/components/ui/list-row";
import { PRIVACY_KIND_STYLES } from "@/constants/privacy";
import { useCreatePrivacyRequest } from "@/hooks/privacy/use-privacy-actions";

interface NewRequestRowProps {
  kind: PrivacyRequestKind;
  hasPendingRequest: boolean;
}

export function NewRequestRow({ kind, hasPendingRequest }: NewRequestRowProps): ReactElement {
  const { t } = useTranslation();
  const createRequest = useCreatePrivacyRequest(kind);

  return (
    <ListRow
      {...PRIVACY_KIND_STYLES[kind]}
      title={t(`privacy.create.${kind}.action`)}
      description={t(hasPendingRequest ? "privacy.create.waiting" : `privacy.create.${kind}.hint`)}
      onPress={hasPendingRequest ? undefined : createRequest.runAction}
    />
  );
}

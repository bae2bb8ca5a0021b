import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PrivacyRequestRead } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { Text } from "@/components/ui/text";

/** How many texts a deletion changed. The texts themselves are never shown. */
export function RedactionStatus({ request }: { request: PrivacyRequestRead }): ReactElement | null {
  const { t } = useTranslation();
  const { isRedacting, redactedTextCount, keptTextCount } = request;

  if (isRedacting) return <Banner icon="sync" message={t("privacy.redaction.running")} />;
  if (redactedTextCount === null) return null;
  return (
    <Text variant="caption" color="content-secondary">
      {t("privacy.redaction.redacted", { count: redactedTextCount })}
      {!!keptTextCount && ` ${t("privacy.redaction.kept", { count: keptTextCount })}`}
    </Text>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PrivacyNoticeSections } from "@/components/privacy/privacy-notice-sections";
import { Card, Divider } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import { useDirectory } from "@/providers/directory-provider";

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { facility } = useDirectory();

  return (
    <Screen title={t("privacy.notice.title")}>
      <ScrollContent>
        <Card className="gap-4">
          <Text>{t("privacy.notice.controller", { facility: facility.name })}</Text>
          <Divider />
          <PrivacyNoticeSections />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

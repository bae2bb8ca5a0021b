import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AuthLayout } from "@/components/auth/auth-layout";
import { PrivacyNoticeSections } from "@/components/privacy/privacy-notice-sections";
import { Button } from "@/components/ui/button";
import { useDismissal } from "@/hooks/use-dismissal";
import { useDirectory } from "@/providers/directory-provider";

/** Shows the notice in place of its children, at each person's first sign-in on a phone. */
export function PrivacyNoticeGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { facility } = useDirectory();
  const { isDismissed, recordDismissal } = useDismissal("privacyNotice");

  if (isDismissed) return children;
  return (
    <AuthLayout
      title={t("privacy.notice.title")}
      message={t("privacy.notice.controller", { facility: facility.name })}
      footer={<Button label={t("privacy.notice.confirm")} onPress={recordDismissal} />}
    >
      <PrivacyNoticeSections />
    </AuthLayout>
  );
}

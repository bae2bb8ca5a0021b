import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AuthLayout } from "@/components/auth/auth-layout";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";

export function NoMembershipStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthLayout
      title={t("auth.noMembershipTitle")}
      message={t("auth.noMembershipMessage")}
      footer={<Button label={t("auth.backToSignIn")} onPress={onChangeEmail} />}
    >
      <ListRow
        icon="mail"
        tone="info"
        title={email}
        description={t("auth.noMembershipHint")}
        isPadded={false}
      />
    </AuthLayout>
  );
}

import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffProfileContact } from "@/api/generated/api.schemas";
import { PhoneSheet } from "@/components/staff/phone-sheet";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { showToast } from "@/components/ui/toast";
import { useSheet } from "@/hooks/use-sheet";
import { formatPhone } from "@/lib/staff/phone";
import { useDirectory } from "@/providers/directory-provider";

interface ProfileContactCardProps {
  staffId: string;
  contact: StaffProfileContact;
}

/** The rows call or e-mail another person. On one's own profile, the phone row edits the number. */
export function ProfileContactCard({
  staffId,
  contact: { email, phone },
}: ProfileContactCardProps): ReactElement {
  const { t } = useTranslation();
  const isSelf = useDirectory().currentStaff.id === staffId;
  const phoneSheet = useSheet();
  const phoneRow = { icon: "phone", tone: "success" } as const;
  const emailRow = { icon: "mail", tone: "warning", title: email } as const;

  function openContactApp(url: string): void {
    openURL(url).catch(() => showToast({ tone: "warning", message: t("staff.noContactApp") }));
  }

  if (isSelf) {
    return (
      <Card isPadded={false}>
        <ListRow
          {...phoneRow}
          title={formatPhone(phone) || t("staff.addPhone")}
          description={t("staff.phone")}
          onPress={phoneSheet.open}
        />
        <ListRow {...emailRow} description={t("auth.email")} />
        <PhoneSheet {...phoneSheet.props} staffId={staffId} phone={phone} />
      </Card>
    );
  }
  return (
    <Card isPadded={false}>
      {phone === null ? (
        <ListRow icon="phone" title={t("staff.noPhone")} description={t("staff.phone")} />
      ) : (
        <ListRow
          {...phoneRow}
          title={formatPhone(phone)}
          description={t("staff.call")}
          onPress={() => openContactApp(`tel:${phone}`)}
        />
      )}
      <ListRow
        {...emailRow}
        description={t("staff.sendEmail")}
        onPress={() => openContactApp(`mailto:${email}`)}
      />
    </Card>
  );
}

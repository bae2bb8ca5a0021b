import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StaffRead } from "@/api/generated/api.schemas";
import { Avatar } from "@/components/ui/avatar";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { ROLE_STYLES, STAFF_STATUS_TONES } from "@/constants/staff";
import { getStaffStatus } from "@/lib/staff/staff-rules";

/** The account's status if it is not active, otherwise the highest role above staff. */
function StaffChip({ staff }: { staff: StaffRead }): ReactElement | null {
  const { t } = useTranslation();
  const status = getStaffStatus(staff);
  if (status !== "active") {
    return <Chip label={t(`staff.statuses.${status}`)} tone={STAFF_STATUS_TONES[status]} />;
  }
  if (staff.roles.includes("admin")) {
    return <Chip label={t("common.roles.admin")} tone={ROLE_STYLES.admin.tone} />;
  }
  if (staff.roles.includes("manager")) {
    return <Chip label={t("common.roles.manager")} tone={ROLE_STYLES.manager.tone} />;
  }
  return null;
}

export function StaffRow({ staff }: { staff: StaffRead }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar staffId={staff.id} />}
      title={staff.fullName}
      description={staff.title}
      chips={<StaffChip staff={staff} />}
      trailing={null}
      onPress={() => navigation.navigate("StaffProfile", { staffId: staff.id })}
    />
  );
}

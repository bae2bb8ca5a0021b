import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { StaffRead } from "@/api/generated/api.schemas";
import { InviteStateBanner } from "@/components/invites/invite-banners";
import { ProfilePhoto } from "@/components/staff/profile-photo";
import { Banner } from "@/components/ui/banner";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { ROLE_STYLES, STAFF_STATUS_TONES } from "@/constants/staff";
import { useStaffName } from "@/hooks/use-staff-name";
import { getStaffStatus } from "@/lib/staff/staff-rules";

function StatusBanner({ staff }: { staff: StaffRead }): ReactElement | null {
  const { t } = useTranslation();
  const status = getStaffStatus(staff);
  if (staff.isAnonymized) return <Banner icon="privacy" message={t("staff.notices.anonymized")} />;
  if (status === "active") return null;
  if (status === "invited") return <InviteStateBanner staffId={staff.id} />;
  return <Banner tone={STAFF_STATUS_TONES[status]} message={t(`staff.notices.${status}`)} />;
}

interface ProfileHeaderProps {
  staff: StaffRead;
  canChangePhoto: boolean;
}

export function ProfileHeader({ staff, canChangePhoto }: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  return (
    <>
      <View className="items-center gap-1 pb-2">
        <ProfilePhoto staff={staff} isEditable={canChangePhoto} />
        <Text role="heading" variant="heading" selectable className="mt-2 text-center">
          {getStaffName(staff.id)}
        </Text>
        {staff.title !== "" && (
          <Text color="content-secondary" className="text-center">
            {staff.title}
          </Text>
        )}
        <View className="mt-1.5 flex-row flex-wrap justify-center gap-2">
          {staff.roles.map((role) => (
            <Chip key={role} label={t(`common.roles.${role}`)} {...ROLE_STYLES[role]} />
          ))}
        </View>
      </View>
      <StatusBanner staff={staff} />
    </>
  );
}

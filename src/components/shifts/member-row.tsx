import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftMember } from "@/api/generated/api.schemas";
import { CoverStatusChip } from "@/components/cover/cover-status-chip";
import { ConflictChip, RoleChip } from "@/components/shifts/shift-chips";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { PersonRow } from "@/components/ui/person-row";
import { useConflictDetail } from "@/hooks/shifts/use-conflict-detail";
import type { Conflict } from "@/lib/shifts/conflicts";
import { useDirectory } from "@/providers/directory-provider";

interface MemberRowProps {
  shiftId: string;
  member: ShiftMember;
  conflict?: Conflict;
  /** Opens the manager's actions. Without it, a tap messages the person. */
  onPress?: () => void;
  onMessage: () => void;
}

export function MemberRow({
  shiftId,
  member: { staffId, role },
  conflict,
  onPress,
  onMessage,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { getStaff, currentStaff } = useDirectory();
  const staff = getStaff(staffId);
  const canMessage = !!staff?.isActive && staffId !== currentStaff.id;
  const describeConflict = useConflictDetail();
  const conflictDetail = describeConflict(conflict);

  return (
    <PersonRow
      isPadded={false}
      staffId={staffId}
      description={conflictDetail ?? staff?.title}
      onPress={onPress ?? (canMessage ? onMessage : undefined)}
      chips={
        <View className="max-w-full flex-row flex-wrap gap-1">
          <RoleChip role={role} />
          {staff?.isActive === false && (
            <Chip tone="danger" label={t("staff.statuses.deactivated")} />
          )}
          {conflict && <ConflictChip kind={conflict.kind} />}
          <CoverStatusChip shiftId={shiftId} staffId={staffId} />
        </View>
      }
      trailing={
        (onPress || canMessage) && (
          <Icon name={onPress ? "more" : "chat"} size={20} color="content-secondary" />
        )
      }
    />
  );
}

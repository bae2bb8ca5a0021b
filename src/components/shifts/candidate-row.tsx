import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";

import type { ShiftRole } from "@/api/generated/api.schemas";
import { ConflictChip } from "@/components/shifts/shift-chips";
import { Avatar } from "@/components/ui/avatar";
import { CheckMark } from "@/components/ui/check-mark";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { SHIFT_ROLE_STYLES } from "@/constants/shifts";
import { useConflictDetail } from "@/hooks/shifts/use-conflict-detail";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import type { Candidate } from "@/lib/shifts/candidates";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface CandidateRowProps {
  candidate: Candidate;
  /** The department that is being rostered. */
  departmentId: string;
  /** Undefined while the person is not selected. */
  role: ShiftRole | undefined;
  onToggle: () => void;
  onPressRole: () => void;
}

// Beyond this, a long name needs the width of the avatar.
const MAX_AVATAR_FONT_SCALE = 1.2;

export function CandidateRow({
  candidate: { staff, hours, conflict, isOnEveryShift },
  departmentId,
  role,
  onToggle,
  onPressRole,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { getDepartment } = useDirectory();
  const { formatNumber } = useFormatters();
  const { formatHours } = useShiftFormatters();
  const describeConflict = useConflictDetail();
  const conflictDetail = describeConflict(conflict);
  const isExternal = staff.departmentId !== departmentId;
  const origin = (isExternal && getDepartment(staff.departmentId)?.name) || staff.title;
  const conflictChip = conflict ? <ConflictChip kind={conflict.kind} /> : null;
  const statusChip = isOnEveryShift ? <Chip label={t("shifts.assign.assigned")} /> : conflictChip;

  function describeHours(): string | undefined {
    if (!hours) return undefined;
    return role && !isOnEveryShift
      ? `${formatNumber(hours.current)} → ${formatHours(hours.projected)}`
      : t("shifts.assign.hoursThisWeek", { hours: formatHours(hours.current) });
  }

  // A chip leaves no room for two details on one line.
  function describeCandidate(): string {
    if (!statusChip) return joinDetails(origin, describeHours());
    return [conflictDetail, describeHours()].filter(Boolean).join("\n");
  }

  // The role button lies between the name and the check mark, so the row has three targets.
  return (
    <View className="flex-row">
      <View className="flex-1">
        <ListRow
          role="checkbox"
          aria-checked={!!role}
          isPadded={false}
          leading={fontScale <= MAX_AVATAR_FONT_SCALE && <Avatar staffId={staff.id} />}
          title={staff.fullName}
          description={describeCandidate()}
          trailing={role ? null : statusChip}
          onPress={onToggle}
        />
      </View>
      {role && (
        <Pressable
          role="button"
          aria-label={`${t("shifts.assign.roleOf", { name: staff.fullName })}: ${t(`shifts.roles.${role}`)}`}
          onPress={() => onPressRole()}
          className="max-w-[40%] items-end justify-center gap-1 py-1 ps-2 active:opacity-60"
        >
          <Chip label={t(`shifts.roles.${role}`)} tone={SHIFT_ROLE_STYLES[role].tone} hasMenu />
          {conflictChip}
        </Pressable>
      )}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onToggle()}
        className="w-11 items-end justify-center active:opacity-60"
      >
        <CheckMark isChecked={!!role} />
      </Pressable>
    </View>
  );
}

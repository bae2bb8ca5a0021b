import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ShiftChangeKind, ShiftRole, ShiftWeekStatus } from "@/api/generated/api.schemas";
import { Chip } from "@/components/ui/chip";
import {
  CONFLICT_TONES,
  SHIFT_CHANGE_STYLES,
  SHIFT_ROLE_STYLES,
  WEEK_STATUS_TONES,
} from "@/constants/shifts";
import type { Conflict } from "@/lib/shifts/conflicts";

export function RoleChip({ role }: { role: ShiftRole }): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = SHIFT_ROLE_STYLES[role];
  return (
    <Chip
      label={t(`shifts.roles.${role}`)}
      tone={tone}
      icon={role === "leader" ? icon : undefined}
    />
  );
}

export function WeekStatusChip({ status }: { status: ShiftWeekStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`shifts.statuses.${status}`)} tone={WEEK_STATUS_TONES[status]} />;
}

export function ConflictChip({ kind }: { kind: Conflict["kind"] }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`shifts.conflicts.${kind}`)} tone={CONFLICT_TONES[kind]} />;
}

export function ChangeChip({ kind }: { kind: ShiftChangeKind }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`shifts.own.changes.${kind}`)} {...SHIFT_CHANGE_STYLES[kind]} />;
}

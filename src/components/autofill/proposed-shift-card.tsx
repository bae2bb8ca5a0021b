import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AutofillShortage } from "@/api/generated/api.schemas";
import { RoleChip } from "@/components/shifts/shift-chips";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { SHIFT_ROLE_STYLES } from "@/constants/shifts";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import type { ProposedAssignment, ProposedShift } from "@/lib/autofill/proposal-preview";

function AssignmentRow({ staffId, role, isPromotion }: ProposedAssignment): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar staffId={staffId} size={30} />
      <Text weight="medium" className="flex-1">
        {getStaffName(staffId)}
      </Text>
      {isPromotion && <Chip label={t("autofill.promotion")} {...SHIFT_ROLE_STYLES.leader} />}
      {!isPromotion && role === "leader" && <RoleChip role={role} />}
    </View>
  );
}

function ShortageReasons({ unfilledCount, reasons }: AutofillShortage): ReactElement {
  const { t } = useTranslation();
  const lines = reasons.map(({ conflict, staffCount }) =>
    t(`autofill.reasons.${conflict}`, { count: staffCount }),
  );
  return (
    <View className="gap-0.5 rounded-tile bg-warning-tint px-3.5 py-2.5">
      <Text variant="label" weight="bold" color="warning">
        {t("autofill.unfilled", { count: unfilledCount })}
      </Text>
      <Text variant="caption" color="warning">
        {lines.join("\n") || t("autofill.noOtherStaff")}
      </Text>
    </View>
  );
}

export function ProposedShiftCard({ shift }: { shift: ProposedShift }): ReactElement {
  const { t } = useTranslation();
  const { formatShift } = useShiftFormatters();
  const getStaffName = useStaffName();
  const keptNames = shift.assignments.map(({ staffId }) => getStaffName(staffId));

  return (
    <Card testID="proposed-shift" className="gap-2.5">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="strong">{formatShift(shift)}</Text>
          {shift.location !== "" && (
            <Text variant="caption" color="content-secondary">
              {shift.location}
            </Text>
          )}
        </View>
        <Chip
          label={`${keptNames.length + shift.addedCount}/${shift.headcount}`}
          tone={shift.shortage ? "warning" : "success"}
        />
      </View>
      {shift.proposedAssignments.map((assignment) => (
        <AssignmentRow key={assignment.staffId} {...assignment} />
      ))}
      {keptNames.length > 0 && (
        <Text variant="caption" color="content-secondary">
          {t("autofill.alreadyAssigned", { names: keptNames.join(", ") })}
        </Text>
      )}
      {shift.shortage && <ShortageReasons {...shift.shortage} />}
    </Card>
  );
}

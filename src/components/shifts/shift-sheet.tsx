import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftMember, ShiftRead } from "@/api/generated/api.schemas";
import { MemberRow } from "@/components/shifts/member-row";
import { Banner } from "@/components/ui/banner";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import type { Conflict } from "@/lib/shifts/conflicts";
import { getDurationHours } from "@/lib/shifts/periods";
import { joinDetails } from "@/lib/text";

interface ShiftSheetProps extends SheetVisibility {
  shift: ShiftRead;
  conflicts?: Conflict[];
  onPressMember?: (member: ShiftMember) => void;
  /** Notices and buttons under the people. */
  children?: ReactNode;
}

/** One shift and the people on it. */
export function ShiftSheet({
  shift,
  conflicts,
  onPressMember,
  children,
  ...visibility
}: ShiftSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatShift, formatHours } = useShiftFormatters();
  const openChat = useOpenDirectChat();
  const { id, location, headcount, assignments } = shift;

  return (
    <Sheet
      {...visibility}
      title={formatShift(shift)}
      subtitle={joinDetails(
        location,
        formatHours(getDurationHours(shift)),
        t("shifts.filled", { filledCount: assignments.length, headcount }),
      )}
    >
      <View>
        {assignments.length === 0 && (
          <Banner tone="neutral" icon="team" message={t("shifts.member.empty")} />
        )}
        {assignments.map((member) => (
          <MemberRow
            key={member.staffId}
            shiftId={id}
            member={member}
            conflict={conflicts?.find(
              ({ shiftId, staffId }) => shiftId === id && staffId === member.staffId,
            )}
            onPress={onPressMember && (() => onPressMember(member))}
            onMessage={() => {
              visibility.onClose();
              void openChat.runAction(member.staffId);
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

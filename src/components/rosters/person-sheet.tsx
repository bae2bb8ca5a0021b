import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RestrictionKind } from "@/api/generated/api.schemas";
import { SickCallRow } from "@/components/cover/sick-call-row";
import { MonthTotalsRow } from "@/components/rosters/month-totals-row";
import { ListRow } from "@/components/ui/list-row";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { getPersonTotals, type GridPerson } from "@/lib/rosters/grid";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface PersonSheetProps extends SheetVisibility {
  row: GridPerson;
  monthStart: string;
}

export function PersonSheet({ row, monthStart, ...visibility }: PersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getStaff, currentStaff } = useDirectory();
  const openChat = useOpenDirectChat();
  const getStaffName = useStaffName();
  const { formatMonth } = useShiftFormatters();
  const { staffId, qualifications, requiredHours } = row.person;
  const restrictionLabels = Object.values(RestrictionKind)
    .filter((kind) => row.schedule.ranges.some((range) => range.kind === kind))
    .map((kind) => t(`rosters.restrictions.kinds.${kind}`));
  const isManaged = requiredHours !== null;
  const canMessage = !!getStaff(staffId)?.isActive && staffId !== currentStaff.id;

  return (
    <Sheet
      {...visibility}
      title={getStaffName(staffId)}
      subtitle={joinDetails(getStaff(staffId)?.title, formatMonth(monthStart))}
    >
      <MonthTotalsRow totals={getPersonTotals(row, monthStart)} />
      <SickCallRow staffId={staffId} onLeave={visibility.onClose} />
      {isManaged && (
        <ListRow
          isPadded={false}
          icon="badge"
          tone="violet"
          title={t("rosters.staffRules.title")}
          description={
            joinDetails(...restrictionLabels, ...qualifications.map(({ name }) => name)) ||
            t("rosters.staffRules.description")
          }
          onPress={() => {
            visibility.onClose();
            navigation.navigate("StaffRules", { staffId });
          }}
        />
      )}
      {canMessage && (
        <ListRow
          isPadded={false}
          icon="chat"
          tone="info"
          title={t("staff.sendMessage")}
          onPress={() => {
            visibility.onClose();
            void openChat.runAction(staffId);
          }}
        />
      )}
    </Sheet>
  );
}

import type { ReactElement } from "react";

import { StaffSummaryRow } from "@/components/staff/staff-summary-row";
import { NoAccessScreen, NotFoundScreen } from "@/components/ui/query-screen";
import { Screen, type ScreenProps } from "@/components/ui/screen";
import { canReadPersonnelRecords } from "@/lib/staff/staff-rules";
import { useDirectory } from "@/providers/directory-provider";

/** The frame of one person's leave history, absences or evaluations. */
export function StaffRecordsScreen({
  staffId,
  ...screenProps
}: { staffId: string } & Omit<ScreenProps, "toolbar">): ReactElement {
  const directory = useDirectory();
  if (!directory.getStaff(staffId)) return <NotFoundScreen />;
  if (!canReadPersonnelRecords(directory, staffId))
    return <NoAccessScreen title={screenProps.title} />;
  return (
    <Screen {...screenProps} toolbar={<StaffSummaryRow staffId={staffId} isPadded={false} />} />
  );
}

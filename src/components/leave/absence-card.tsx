import type { PropsWithChildren, ReactElement } from "react";

import type { AbsenceRead } from "@/api/generated/api.schemas";
import { ActionSheet } from "@/components/ui/action-menu";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ABSENCE_STYLE } from "@/constants/leave";
import { useAbsenceActions } from "@/hooks/leave/use-absence-actions";
import { useFormatters } from "@/hooks/use-formatters";
import { useSheet } from "@/hooks/use-sheet";
import { useStaffName } from "@/hooks/use-staff-name";
import { canDecideLeave } from "@/lib/leave/leave-permissions";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

/** A manager presses it to correct or delete the absence. `children` replace its default row. */
export function AbsenceCard({
  absence,
  children,
}: PropsWithChildren<{ absence: AbsenceRead }>): ReactElement {
  const canEdit = canDecideLeave(useDirectory(), absence.staffId);
  const date = useFormatters().formatDate(absence.date);
  const getStaffName = useStaffName();
  const actions = useAbsenceActions(absence);
  const sheet = useSheet();

  return (
    <>
      <Card testID="absence-card" isPadded={false} onPress={canEdit ? sheet.open : undefined}>
        {children ?? (
          <ListRow
            {...ABSENCE_STYLE}
            title={date}
            description={absence.reason}
            trailing={canEdit && <Icon name="more" color="content-secondary" />}
          />
        )}
      </Card>
      <ActionSheet
        {...sheet.props}
        title={getStaffName(absence.staffId)}
        subtitle={joinDetails(date, absence.reason)}
        actions={actions}
      />
    </>
  );
}

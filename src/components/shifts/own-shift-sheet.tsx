import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ShiftSheet } from "@/components/shifts/shift-sheet";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import type { SheetVisibility } from "@/components/ui/sheet";
import { useFindPendingCover } from "@/hooks/cover/use-cover-requests";
import { useOpenCover } from "@/hooks/cover/use-request-cover";
import type { OwnShift } from "@/hooks/shifts/use-own-shifts";
import { useNow } from "@/hooks/use-now";
import { useDirectory } from "@/providers/directory-provider";

interface OwnShiftActionsProps {
  shift: OwnShift;
  /** Called before an action leaves the screen or opens another sheet. */
  onLeave?: () => void;
}

/** What a person can do with their own shift, in the calendar's day card and in the sheet. */
export function OwnShiftActions({ shift, onLeave }: OwnShiftActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { currentStaff } = useDirectory();
  const openCover = useOpenCover();
  const assignment = { shiftId: shift.id, staffId: currentStaff.id };
  const request = useFindPendingCover()(assignment);
  const now = useNow();
  if (Date.parse(shift.endAt) <= now) return null;
  return (
    <Button
      label={t(request ? "cover.openRequest" : "cover.ask.title")}
      icon="swap"
      variant="secondary"
      onPress={() => {
        onLeave?.();
        openCover(assignment);
      }}
    />
  );
}

export function OwnShiftSheet(props: SheetVisibility & { shift: OwnShift }): ReactElement {
  const { t } = useTranslation();
  return (
    <ShiftSheet {...props}>
      {props.shift.isBeingRevised && <Banner message={t("shifts.own.beingRevisedMessage")} />}
      <OwnShiftActions shift={props.shift} onLeave={props.onClose} />
    </ShiftSheet>
  );
}

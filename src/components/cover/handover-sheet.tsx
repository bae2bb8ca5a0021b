import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { CoverOfferRead, CoverRequestDetail } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DateTimeField } from "@/components/ui/date-time-field";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { useCoverActions } from "@/hooks/cover/use-cover-actions";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { findHandoverInstant } from "@/lib/cover/cover-rules";
import { getLocalTime } from "@/lib/dates/time-zone";
import { getDurationHours } from "@/lib/shifts/periods";
import { useDirectory } from "@/providers/directory-provider";

interface HandoverProps {
  request: CoverRequestDetail;
  offer: CoverOfferRead;
  onClose: () => void;
}

function HandoverForm({ request, offer, onClose }: HandoverProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const { formatHours } = useShiftFormatters();
  const getStaffName = useStaffName();
  const { approval } = useCoverActions(request.id);
  const { endAt, createdAt, isHolderUnavailable } = request;
  // The requester may have taken this shift over during it.
  const startAt = request.holderStartAt ?? request.startAt;
  const [time, setTime] = useState(getLocalTime(useNow(), timeZone));
  // Someone who called in sick before the shift did not come.
  const [hasWorked, setHasWorked] = useState(
    !isHolderUnavailable || Date.parse(createdAt) > Date.parse(startAt),
  );
  const handoverAt = findHandoverInstant({ startAt, endAt }, time, timeZone);
  const name = getStaffName(request.staffId);
  const replacement = getStaffName(offer.staffId);

  async function approveHandover(): Promise<void> {
    if (handoverAt && (await approval.runAction(offer, { handoverAt, hasWorked }))) onClose();
  }

  return (
    <>
      <DateTimeField
        mode="time"
        label={t("cover.handover.time")}
        value={time}
        onChange={setTime}
        error={handoverAt ? undefined : t("errors.cover_handover_invalid")}
      />
      <SwitchRow
        isPadded={false}
        title={t("cover.handover.hasWorked", { name })}
        value={hasWorked}
        onChange={setHasWorked}
      />
      {handoverAt && (
        <Banner
          icon="clock"
          message={t("cover.handover.summary", {
            name,
            hours: formatHours(hasWorked ? getDurationHours({ startAt, endAt: handoverAt }) : 0),
            replacement,
            replacementHours: formatHours(getDurationHours({ startAt: handoverAt, endAt })),
          })}
        />
      )}
      <Button
        label={t("cover.handover.confirm")}
        isDisabled={!handoverAt}
        isLoading={approval.isRunning}
        onPress={approveHandover}
      />
    </>
  );
}

/** Approves an offer for a shift that has started, with the hours that each person works. */
export function HandoverSheet({ isOpen, ...props }: HandoverProps & SheetVisibility): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={props.onClose}
      title={t("cover.handover.title")}
      subtitle={t("cover.handover.subtitle")}
    >
      <HandoverForm {...props} />
    </Sheet>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CoverOfferRead, CoverRequestDetail } from "@/api/generated/api.schemas";
import { MessageButton } from "@/components/cover/contact-buttons";
import { ExchangeStrip } from "@/components/cover/exchange-strip";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { CheckMark } from "@/components/ui/check-mark";
import { PersonRow } from "@/components/ui/person-row";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { getOfferState } from "@/lib/cover/cover-rules";
import { getFirstName } from "@/lib/home/greeting";
import { useDirectory } from "@/providers/directory-provider";

interface CoverOfferProps {
  request: CoverRequestDetail;
  offer: CoverOfferRead;
}

/** A swap's two shifts, from the viewer's side if they are a party. */
export function OfferExchange({ request, offer }: CoverOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const { currentStaff } = useDirectory();
  const getStaffName = useStaffName();
  const getLabel = (staffId: string): string =>
    staffId === currentStaff.id
      ? t("cover.youTake")
      : t("cover.takes", { name: getFirstName(getStaffName(staffId)) });

  if (offer.returnShift === null) return null;
  return (
    <ExchangeStrip
      first={{ label: getLabel(offer.staffId), shift: request }}
      second={{ label: getLabel(request.staffId), shift: offer.returnShift }}
    />
  );
}

interface CoverOfferCardProps extends CoverOfferProps {
  /** Set when the viewer chooses among several offers. */
  selection?: { isSelected: boolean; onSelect: () => void };
}

export function CoverOfferCard({ request, offer, selection }: CoverOfferCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatHours, formatShift } = useShiftFormatters();
  const getStaffName = useStaffName();
  const state = getOfferState(request, offer, useNow());
  const { returnShift, returnHolderId } = offer;
  // The strip already implies this holder.
  const expectedHolderId = state === "approved" ? request.staffId : offer.staffId;

  return (
    <Card testID="cover-offer-card" className="gap-2.5">
      <View className="-my-2">
        <PersonRow
          isPadded={false}
          staffId={offer.staffId}
          description={t(`cover.offerStates.${state}`)}
          role="radio"
          aria-checked={selection?.isSelected}
          onPress={selection?.onSelect}
          trailing={
            selection ? (
              <CheckMark isChecked={selection.isSelected} />
            ) : (
              <MessageButton staffId={offer.staffId} />
            )
          }
        />
      </View>
      {offer.warnings.map(({ staffId, kind, excessHours }) => (
        <Banner
          key={`${staffId}-${kind}`}
          tone="warning"
          icon="error"
          message={t(`cover.warnings.${kind}`, {
            name: getStaffName(staffId),
            hours: formatHours(excessHours ?? 0),
          })}
        />
      ))}
      <OfferExchange request={request} offer={offer} />
      {returnShift && returnHolderId !== expectedHolderId && (
        <Text variant="caption" color="content-secondary">
          {t(returnHolderId ? "cover.returnHolder" : "cover.noReturnHolder", {
            day: formatShift(returnShift),
            name: getStaffName(returnHolderId),
          })}
        </Text>
      )}
    </Card>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CoverRequestDetail, CoverShift } from "@/api/generated/api.schemas";
import { ExchangeStrip } from "@/components/cover/exchange-strip";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { OptionList, type SelectOption } from "@/components/ui/option-sheet";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useCoverActions } from "@/hooks/cover/use-cover-actions";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { getFirstName } from "@/lib/home/greeting";
import { getDurationHours, getGapHours, isNightShift, sortByStart } from "@/lib/shifts/periods";
import { useDirectory } from "@/providers/directory-provider";

// With more, the button would be out of sight on a small phone.
const COLLAPSED_COUNT = 3;

function OfferForm({
  request,
  name,
  onClose,
}: {
  request: CoverRequestDetail;
  name: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const { formatShift, formatHours } = useShiftFormatters();
  const { offering } = useCoverActions(request.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>();
  const { canTake, ownConflict, returnShifts } = request;
  const nearestShifts = [...returnShifts]
    .sort((first, second) => getGapHours(first, request) - getGapHours(second, request))
    .slice(0, isExpanded ? undefined : COLLAPSED_COUNT - Number(canTake));

  function describeHours(givenShifts: CoverShift[]): string {
    const change = getDurationHours(request) - getDurationHours(...givenShifts);
    if (change === 0) return t("cover.offer.sameHours");
    const hours = formatHours(Math.abs(change));
    return t(change > 0 ? "cover.offer.moreHours" : "cover.offer.fewerHours", { hours });
  }

  const options: SelectOption<string | null>[] = sortByStart(nearestShifts).map((shift) => ({
    value: shift.id,
    label: formatShift(shift),
    description: describeHours([shift]),
    ...(isNightShift(shift, timeZone) ? { icon: "moon", tone: "violet" } : { icon: "sun" }),
  }));
  if (canTake) {
    const label = t("cover.offer.nothingInReturn");
    options.unshift({ value: null, label, description: describeHours([]), icon: "add" });
  }
  const selectedId = (options.find(({ value }) => value === chosenId) ?? options[0])?.value ?? null;
  const returnShift = returnShifts.find(({ id }) => id === selectedId);

  async function sendOffer(): Promise<void> {
    if (await offering.runAction(selectedId)) onClose();
  }

  return (
    <>
      {returnShift && (
        <ExchangeStrip
          first={{ label: t("cover.youTake"), shift: request }}
          second={{ label: t("cover.youGive"), shift: returnShift }}
        />
      )}
      <View role="radiogroup" aria-label={t("cover.offer.subtitle", { name })}>
        <OptionList
          role="radio"
          options={options}
          selectedValues={[selectedId]}
          onSelect={setChosenId}
        />
        {nearestShifts.length < returnShifts.length && (
          <Button
            label={t("cover.offer.showAll", { count: returnShifts.length })}
            variant="plain"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      {returnShifts.length === 0 && <Banner message={t("cover.offer.noSwap", { name })} />}
      {ownConflict !== null && returnShifts.length > 0 && (
        <Banner tone="warning" message={t("cover.offer.swapOnly")} />
      )}
      <Button
        label={t(returnShift ? "cover.offer.sendSwap" : "cover.offer.sendTake")}
        isDisabled={options.length === 0}
        isLoading={offering.isRunning}
        onPress={sendOffer}
      />
    </>
  );
}

/** Lists only the combinations that work for both people. */
export function CoverOfferSheet({
  request,
  ...visibility
}: SheetVisibility & { request: CoverRequestDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatShift } = useShiftFormatters();
  const name = getFirstName(useStaffName()(request.staffId));
  return (
    <Sheet
      {...visibility}
      title={t("cover.offer.title", { name })}
      subtitle={
        request.returnShifts.length > 0 ? t("cover.offer.subtitle", { name }) : formatShift(request)
      }
    >
      <OfferForm request={request} name={name} onClose={visibility.onClose} />
    </Sheet>
  );
}

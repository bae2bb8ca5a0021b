import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CoverCandidate } from "@/api/generated/api.schemas";
import { ConflictChip } from "@/components/shifts/shift-chips";
import { Card } from "@/components/ui/card";
import { CheckMark } from "@/components/ui/check-mark";
import { IconButton } from "@/components/ui/icon-button";
import type { ListRowProps } from "@/components/ui/list-row";
import { PersonRow } from "@/components/ui/person-row";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import type { CandidateSelection } from "@/hooks/cover/use-cover-candidates";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

function CandidateRow({
  candidate: { staffId, restHours, hours },
  ...rowProps
}: { candidate: CoverCandidate } & Omit<ListRowProps, "title">): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useShiftFormatters();
  return (
    <PersonRow
      {...rowProps}
      staffId={staffId}
      description={joinDetails(
        restHours === null
          ? t("cover.fullRest")
          : t("cover.rest", { hours: formatHours(restHours) }),
        t("cover.weekHours", { hours: formatHours(hours) }),
      )}
    />
  );
}

function MessageButton({ staffId }: { staffId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { currentStaff } = useDirectory();
  const getStaffName = useStaffName();
  const openDirectChat = useOpenDirectChat();
  if (staffId === currentStaff.id) return null;
  return (
    <IconButton
      icon="chat"
      label={t("cover.message", { name: getStaffName(staffId) })}
      onPress={() => openDirectChat.runAction(staffId)}
    />
  );
}

interface CoverCandidateListProps extends Omit<CandidateSelection, "query"> {
  candidates: CoverCandidate[];
}

/** The manager's view: the offers to choose from, then those who could still offer. */
export function CoverCandidateList({
  candidates,
  selectedOffer,
  selectOffer,
}: CoverCandidateListProps): ReactElement {
  const { t } = useTranslation();
  const offers = candidates.filter(({ hasOffered }) => hasOffered);
  const otherCandidates = candidates.filter(({ hasOffered }) => !hasOffered);

  return (
    <>
      <Card role="radiogroup" aria-label={t("cover.offers")} isPadded={offers.length === 0}>
        {offers.length === 0 && (
          <Text color="content-secondary">
            {t(candidates.length === 0 ? "cover.noCandidates" : "cover.noOffersMessage")}
          </Text>
        )}
        {offers.map((offer) => (
          <View key={offer.staffId}>
            <CandidateRow
              candidate={offer}
              role="radio"
              aria-checked={offer === selectedOffer}
              onPress={() => selectOffer(offer.staffId)}
              trailing={<CheckMark isChecked={offer === selectedOffer} />}
            />
            {offer.conflict && (
              <View className="items-start pb-2 pe-4 ps-[68px]">
                <ConflictChip kind={offer.conflict} />
              </View>
            )}
          </View>
        ))}
      </Card>
      {otherCandidates.length > 0 && (
        <>
          <SectionHeader title={t("cover.otherCandidates")} />
          <Card isPadded={false}>
            {otherCandidates.map((candidate) => (
              <CandidateRow
                key={candidate.staffId}
                candidate={candidate}
                trailing={<MessageButton staffId={candidate.staffId} />}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

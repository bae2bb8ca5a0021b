import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CoverCandidate } from "@/api/generated/api.schemas";
import { CallButton, MessageButton } from "@/components/cover/contact-buttons";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { PersonRow } from "@/components/ui/person-row";
import { SectionQueryState } from "@/components/ui/section-query-state";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { joinDetails } from "@/lib/text";
import { getCoverCandidatesQuery } from "@/offline/cover/cover-queries";

const COLLAPSED_COUNT = 3;

function CandidateRow({ candidate }: { candidate: CoverCandidate }): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useShiftFormatters();
  const getStaffName = useStaffName();
  const { staffId, phone, restHours, balanceHours, warnings } = candidate;
  const balanceKind = balanceHours < 0 ? "under" : "over";

  return (
    <PersonRow
      staffId={staffId}
      description={joinDetails(
        restHours === null
          ? t("cover.candidates.fullRest")
          : t("cover.candidates.rest", { hours: formatHours(restHours) }),
        t(`cover.candidates.${balanceKind}`, { hours: formatHours(Math.abs(balanceHours)) }),
        ...warnings.map(({ kind }) => kind !== "monthly_hours" && t(`cover.candidates.${kind}`)),
      )}
      trailing={
        <View className="flex-row gap-2">
          {phone !== null && <CallButton name={getStaffName(staffId)} phone={phone} />}
          <MessageButton staffId={staffId} />
        </View>
      }
    />
  );
}

function CandidateCard({ candidates }: { candidates: CoverCandidate[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownCandidates = isExpanded ? candidates : candidates.slice(0, COLLAPSED_COUNT);

  if (candidates.length === 0) {
    return (
      <Card>
        <Text color="content-secondary">{t("cover.candidates.empty")}</Text>
      </Card>
    );
  }
  return (
    <Card isPadded={false} testID="cover-candidates">
      {shownCandidates.map((candidate) => (
        <CandidateRow key={candidate.staffId} candidate={candidate} />
      ))}
      {shownCandidates.length < candidates.length && (
        <Button
          label={t("cover.seeAll", { count: candidates.length })}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

/** For a manager: who could take the shift with nothing in return, best first. */
export function CoverCandidateList({ requestId }: { requestId: string }): ReactElement {
  const { data, error, refetch } = useQuery({
    ...getCoverCandidatesQuery(requestId),
    staleTime: 0,
  });
  return (
    <SectionQueryState query={{ data, error, refetch }} skeleton={<ListSkeleton rowCount={2} />}>
      {(candidates) => <CandidateCard candidates={candidates} />}
    </SectionQueryState>
  );
}

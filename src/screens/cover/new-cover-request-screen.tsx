import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CoverOptions } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { PersonRow } from "@/components/ui/person-row";
import { QueryScreen } from "@/components/ui/query-screen";
import { Footer, Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import type { CoverAssignment } from "@/hooks/cover/use-cover-requests";
import { useRequestCover } from "@/hooks/cover/use-request-cover";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { compareNames } from "@/lib/text";
import { getCoverOptionsQuery } from "@/offline/cover/cover-queries";
import { useDirectory } from "@/providers/directory-provider";

function RecipientChoice({
  staffId,
  options: { shift, colleagues },
}: {
  staffId: string;
  options: CoverOptions;
}): ReactElement {
  const { t } = useTranslation();
  const { currentStaff } = useDirectory();
  const { formatShiftDay, formatTimeRange } = useShiftFormatters();
  const getStaffName = useStaffName();
  const requesting = useRequestCover({ shiftId: shift.id, staffId });
  const subject = staffId === currentStaff.id ? "self" : "other";
  const sortedColleagues = [...colleagues].sort((first, second) =>
    compareNames(getStaffName(first.staffId), getStaffName(second.staffId)),
  );

  return (
    <>
      <ScrollContent>
        <Card className="gap-0.5">
          <Text variant="strong">{formatShiftDay(shift)}</Text>
          <Text role="heading" variant="title">
            {formatTimeRange(shift)}
          </Text>
          <Text color="content-secondary">
            {t(`cover.ask.message.${subject}`, { name: getStaffName(staffId) })}
          </Text>
        </Card>
        {colleagues.length === 0 ? (
          <Banner tone="warning" icon="error" message={t("cover.ask.nobody")} />
        ) : (
          <>
            <SectionHeader title={t("cover.ask.oneColleague")} />
            <Card isPadded={false}>
              {sortedColleagues.map((colleague) => {
                const swapKind = colleague.canTake ? "canTakeOrSwap" : "canSwap";
                return (
                  <PersonRow
                    key={colleague.staffId}
                    staffId={colleague.staffId}
                    description={t(`cover.ask.${colleague.canSwap ? swapKind : "canTake"}`)}
                    trailing={<Chip tone="lime" icon="send" label={t("cover.ask.action")} />}
                    onPress={() => requesting.runAction(colleague.staffId)}
                  />
                );
              })}
            </Card>
          </>
        )}
      </ScrollContent>
      <Footer>
        <Button
          label={t("cover.ask.everyone", { count: colleagues.length })}
          icon={colleagues.length > 0 ? "people" : undefined}
          className="flex-1"
          isLoading={requesting.isRunning}
          onPress={() => requesting.runAction(null)}
        />
      </Footer>
    </>
  );
}

export function NewCoverRequestScreen({ route }: StaticScreenProps<CoverAssignment>): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery({
    ...getCoverOptionsQuery(route.params),
    staleTime: 0,
  });
  const title = t("cover.ask.title");
  return (
    <QueryScreen title={title} query={{ data, error, refetch }}>
      {(options) => (
        <Screen title={title}>
          <RecipientChoice staffId={route.params.staffId} options={options} />
        </Screen>
      )}
    </QueryScreen>
  );
}

import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { recordSickCall } from "@/api/generated/api";
import type { OpenedCover, SickCallShift, SickLeaveCreate } from "@/api/generated/api.schemas";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DateTimeField } from "@/components/ui/date-time-field";
import { FilterBar, FilterPill } from "@/components/ui/filter-pill";
import { ListRow } from "@/components/ui/list-row";
import { PersonRow } from "@/components/ui/person-row";
import { Footer } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { SectionQueryState } from "@/components/ui/section-query-state";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-now";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { addLocalDays } from "@/lib/dates/local-date";
import { getSickCallShiftsQuery } from "@/offline/cover/cover-queries";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

const DAY_COUNTS = [1, 2, 3, 7];

function SickCallShiftList({ shifts }: { shifts: SickCallShift[] }): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const { formatShift } = useShiftFormatters();
  return (
    <Card isPadded={shifts.length === 0}>
      {shifts.length === 0 && <Text color="content-secondary">{t("cover.sick.noShifts")}</Text>}
      {shifts.map((shift) => (
        <ListRow
          key={shift.id}
          icon="calendarBusy"
          tone="warning"
          title={formatShift(shift)}
          description={getDepartment(shift.departmentId)?.name}
        />
      ))}
    </Card>
  );
}

interface SickCallFormProps {
  staffId: string;
  onRecorded: (result: OpenedCover) => void;
}

export function SickCallForm({ staffId, onRecorded }: SickCallFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isOnline = useIsOnline();
  const [id] = useState(randomUUID);
  const [{ startDate, endDate }, setDates] = useState({ startDate: today, endDate: today });
  const values = { staffId, startDate, endDate };
  const { data, error, refetch } = useQuery({
    ...getSickCallShiftsQuery(values),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  const sendSickCall = useServerMutation(
    (body: SickLeaveCreate) => recordSickCall(body),
    ["cover"],
  );
  const recording = useAction(async () => onRecorded(await sendSickCall({ id, ...values })));

  return (
    <>
      <ScrollContent>
        {!isOnline && <Banner message={t("common.savingNeedsConnection")} />}
        <Card isPadded={false}>
          <PersonRow staffId={staffId} description={t("cover.sick.privacy")} />
        </Card>
        <FilterBar>
          {DAY_COUNTS.map((count) => {
            const lastDate = addLocalDays(startDate, count - 1);
            return (
              <FilterPill
                key={count}
                label={t("cover.sick.days", { count })}
                isSelected={endDate === lastDate}
                onPress={() => setDates({ startDate, endDate: lastDate })}
              />
            );
          })}
        </FilterBar>
        <View className="flex-row gap-3">
          <View className="flex-1">
            <DateTimeField
              mode="date"
              label={t("cover.sick.firstDay")}
              value={startDate}
              onChange={(date) =>
                setDates({ startDate: date, endDate: date > endDate ? date : endDate })
              }
            />
          </View>
          <View className="flex-1">
            <DateTimeField
              mode="date"
              label={t("cover.sick.lastDay")}
              value={endDate}
              onChange={(date) =>
                setDates({ startDate: date < startDate ? date : startDate, endDate: date })
              }
            />
          </View>
        </View>
        <SectionHeader title={t("cover.sick.affectedShifts")} />
        <SectionQueryState
          query={{ data, error, refetch }}
          skeleton={<ListSkeleton rowCount={1} />}
        >
          {(shifts) => <SickCallShiftList shifts={shifts} />}
        </SectionQueryState>
      </ScrollContent>
      <Footer>
        <Button
          label={t(data?.length === 0 ? "cover.sick.record" : "cover.sick.recordAndAsk")}
          className="flex-1"
          isLoading={recording.isRunning}
          onPress={recording.runAction}
        />
      </Footer>
    </>
  );
}

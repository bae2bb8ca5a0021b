import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { DutyBoard } from "@/api/generated/api.schemas";
import { DutyTotalsCard } from "@/components/duty/duty-totals-card";
import { DutyUnitCard } from "@/components/duty/duty-unit-card";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { EmptyState, NoMatchesState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { ListRow } from "@/components/ui/list-row";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { useDutyBoard } from "@/hooks/duty/use-duty-board";
import { useFormatters } from "@/hooks/use-formatters";
import { useHeaderSearch } from "@/hooks/use-header-search";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { type DutyUnit, listDutyUnits } from "@/lib/duty/duty-units";
import { compareNames, matchesSearch } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";
import { useIsOnline } from "@/stores/connection-store";

const REFETCH_INTERVAL_MS = 60_000;

function BoardHeader({ board, units }: { board: DutyBoard; units: DutyUnit[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff, getDepartment } = useDirectory();
  const { formatRecentTime } = useFormatters();
  const isOnline = useIsOnline();
  const time = formatRecentTime(board.generatedAt, useNow());
  const department = getDepartment(currentStaff.departmentId);

  return (
    <View className="gap-3">
      {!isOnline && <Banner tone="warning" icon="offline" message={t("duty.asOf", { time })} />}
      {units.length > 0 && <DutyTotalsCard units={units} />}
      {board.isRosterShared && department && (
        <Card isPadded={false}>
          <ListRow
            icon="calendar"
            tone="violet"
            title={t("duty.roster.title")}
            description={department.name}
            onPress={() => navigation.navigate("SharedRoster")}
          />
        </Card>
      )}
    </View>
  );
}

export function OnDutyScreen(): ReactElement {
  const { t } = useTranslation();
  const { facility, isManagerOrAdmin, getDepartment } = useDirectory();
  const getStaffName = useStaffName();
  const search = useHeaderSearch(t("duty.search"));
  const query = useDutyBoard(REFETCH_INTERVAL_MS);
  const board = query.data;
  const getName = ({ id }: DutyUnit): string => getDepartment(id)?.name ?? "";
  const units = listDutyUnits(board?.shifts ?? [], useNow(), facility.timeZone).sort(
    (first, second) =>
      Math.sign(second.openSlotCount) - Math.sign(first.openSlotCount) ||
      compareNames(getName(first), getName(second)),
  );
  const matchingUnits = units.filter((unit) =>
    matchesSearch(search.text, getName(unit), ...unit.leaderIds.map(getStaffName)),
  );
  const title = t("duty.title");

  if (board && !board.isRosterShared && !isManagerOrAdmin) return <NoAccessScreen title={title} />;
  return (
    <Screen title={title} actions={search.button} toolbar={search.field}>
      <List
        query={{ ...query, data: board && matchingUnits }}
        estimatedItemSize={132}
        header={board && <BoardHeader board={board} units={units} />}
        renderItem={(unit) => (
          <DutyUnitCard
            unit={unit}
            phone={board?.phones.find(({ departmentId }) => departmentId === unit.id)?.phone}
          />
        )}
        emptyState={
          units.length > 0 ? (
            <NoMatchesState onClear={search.clear} />
          ) : (
            <EmptyState
              icon="people"
              title={t("duty.emptyTitle")}
              message={t("duty.emptyMessage")}
            />
          )
        }
      />
    </Screen>
  );
}

import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoDepartmentsState } from "@/components/directory/no-departments-state";
import { OnDutyButton } from "@/components/duty/on-duty-button";
import { MonthPlanner } from "@/components/rosters/month-planner";
import { OwnMonth } from "@/components/rosters/own-month";
import { OwnShiftList } from "@/components/shifts/own-shift-list";
import { ViewSwitch } from "@/components/shifts/shift-view-controls";
import { WeekPlanner } from "@/components/shifts/week-planner";
import { TabScreen } from "@/components/ui/screen";
import { useUsesMonths } from "@/hooks/shifts/use-shift-types";
import { useToday } from "@/hooks/use-now";
import { parseShiftViewParams, type ShiftViewParams } from "@/lib/shifts/shift-view";
import { useDirectory } from "@/providers/directory-provider";

export function ShiftsScreen({
  route,
}: StaticScreenProps<Partial<ShiftViewParams> | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const linkParams = parseShiftViewParams(route.params, directory, useToday());
  const usesMonths = useUsesMonths(
    directory.isManagerOrAdmin ? linkParams.departmentId : undefined,
  );
  const params: ShiftViewParams =
    usesMonths && !route.params?.view ? { ...linkParams, view: "month" } : linkParams;
  const isOwnView = params.view === "mine";

  // The view is set too, so that it stays when another department is chosen.
  function changeParams(changes: Partial<ShiftViewParams>): void {
    navigation.dispatch(CommonActions.setParams({ view: params.view, ...changes }));
  }

  if (params.view === "month" && params.departmentId)
    return (
      <MonthPlanner
        key={params.departmentId}
        departmentId={params.departmentId}
        params={params}
        onChange={changeParams}
      />
    );
  if (!isOwnView && params.departmentId)
    return (
      <WeekPlanner departmentId={params.departmentId} params={params} onChange={changeParams} />
    );
  return (
    <TabScreen
      title={t("common.tabs.Shifts")}
      subtitle={isOwnView ? t("shifts.own.subtitle") : directory.facility.name}
      actions={<OnDutyButton />}
      toolbar={directory.isManagerOrAdmin && <ViewSwitch params={params} onChange={changeParams} />}
    >
      {isOwnView ? (
        <OwnShiftList
          header={
            <OwnMonth
              monthStart={params.monthStart}
              onChangeMonth={(monthStart) => changeParams({ monthStart })}
            />
          }
        />
      ) : (
        <NoDepartmentsState />
      )}
    </TabScreen>
  );
}

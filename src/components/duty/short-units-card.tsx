import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useDutyBoard } from "@/hooks/duty/use-duty-board";
import { useNow } from "@/hooks/use-now";
import { listDutyUnits } from "@/lib/duty/duty-units";
import { compareNames, joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

/** Home's card: the user's departments with a short shift between now and the end of today. */
export function ShortUnitsCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { facility, getDepartment, isManagerOf } = useDirectory();
  const shifts = useDutyBoard().data?.shifts ?? [];
  const names = listDutyUnits(shifts, useNow(), facility.timeZone)
    .filter(({ id, shortShifts }) => isManagerOf(id) && shortShifts.length > 0)
    .flatMap(({ id }) => getDepartment(id)?.name ?? [])
    .sort(compareNames);

  if (names.length === 0) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        icon="people"
        tone="warning"
        title={t("duty.shortToday", { count: names.length })}
        description={joinDetails(...names)}
        onPress={() => navigation.navigate("OnDuty")}
      />
    </Card>
  );
}

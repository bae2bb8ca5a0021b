import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { DepartmentTile, HomeMonth } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useOpenList } from "@/hooks/home/use-open-list";
import { useRatioFormatters } from "@/hooks/reports/use-ratio-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { computeRate } from "@/lib/reports/report";
import { useDirectory } from "@/providers/directory-provider";

interface DepartmentCardProps {
  tile: DepartmentTile;
  month: HomeMonth;
}

export function DepartmentCard({ tile, month }: DepartmentCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openTicketList } = useOpenList();
  const { formatRate, formatFraction } = useRatioFormatters();
  const { departmentId, completion } = tile;
  const department = useDirectory().getDepartment(departmentId)?.name;
  const cost = useFormatters().formatMoney(tile.maintenanceCost, 0);
  const rate = completion.total === 0 ? t("home.noTasksDue") : formatRate(completion);

  return (
    <Card isPadded={false} className="flex-1">
      <Pressable
        role="button"
        aria-label={t("home.departmentCompletion", { department, rate })}
        onPress={() => navigation.navigate("Reports", { preset: "thisMonth", departmentId })}
        className="grow gap-1.5 px-3.5 pt-2.5 active:opacity-60"
      >
        <Text variant="strong" numberOfLines={2} className="grow">
          {department}
        </Text>
        {completion.total === 0 ? (
          <Text variant="caption" color="content-secondary">
            {rate}
          </Text>
        ) : (
          <>
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
              <Text variant="heading">{rate}</Text>
              <Text variant="small" weight="regular" color="content-secondary">
                {formatFraction(completion)}
              </Text>
            </View>
            <ProgressBar ratio={computeRate(completion) ?? 0} />
          </>
        )}
      </Pressable>
      <Pressable
        role="button"
        aria-label={t("home.departmentCost", { department, cost })}
        onPress={() =>
          openTicketList({
            status: "all",
            departmentId,
            costFrom: month.startDate,
            costTo: month.endDate,
          })
        }
        className="-mb-1 min-h-11 flex-row items-center gap-1.5 pe-2 ps-3.5 active:opacity-60"
      >
        <Icon name="maintenance" size={14} color="content-secondary" />
        <Text variant="label" color="content-secondary" className="flex-1">
          {cost}
        </Text>
        <Icon name="chevronRight" size={18} color="content-secondary" />
      </Pressable>
    </Card>
  );
}

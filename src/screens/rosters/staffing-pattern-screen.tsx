import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftTypeRead } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { List } from "@/components/ui/list";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { Footer, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useWeekdayNames } from "@/hooks/rosters/use-weekday-names";
import { useShiftTypes } from "@/hooks/shifts/use-shift-types";
import { buildShiftTypeFormValues } from "@/lib/rosters/shift-type-form";
import { formatShortTimes } from "@/lib/shifts/shift-formatters";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

function ShiftTypeCard({
  shiftType,
  onPress,
}: {
  shiftType: ShiftTypeRead;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const labels = [...useWeekdayNames(), t("rosters.pattern.holiday")];
  const headcounts = [...shiftType.weekdayHeadcounts, shiftType.holidayHeadcount];

  return (
    <Card testID="shift-type-card" className="gap-3" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="section">{shiftType.name}</Text>
          <Text variant="caption" color="content-secondary">
            {joinDetails(formatShortTimes(buildShiftTypeFormValues(shiftType)), shiftType.location)}
          </Text>
        </View>
        <Icon name="chevronRight" size={20} color="content-secondary" />
      </View>
      <View className="flex-row gap-1">
        {headcounts.map((headcount, index) => (
          <View
            key={index}
            className={`flex-1 items-center rounded-lg py-1 ${headcount > 0 ? "bg-surface-inset" : ""}`}
          >
            <Text
              variant="tiny"
              weight="regular"
              color="content-secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {labels[index]}
            </Text>
            <Text variant="label">{headcount || "–"}</Text>
          </View>
        ))}
      </View>
      {shiftType.requiredQualifications.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {shiftType.requiredQualifications.map((requirement) => (
            <Chip
              key={requirement.name}
              tone="violet"
              icon="badge"
              label={t("rosters.pattern.requirement", { ...requirement })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

export function StaffingPatternScreen({
  route,
}: StaticScreenProps<{ departmentId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManagerOf, getDepartment } = useDirectory();
  const { departmentId } = route.params;
  const query = useShiftTypes(departmentId);
  const title = t("rosters.pattern.title");
  if (!isManagerOf(departmentId)) return <NoAccessScreen title={title} />;

  return (
    <Screen title={title}>
      <List
        query={query}
        estimatedItemSize={140}
        header={
          <Text variant="caption" color="content-secondary">
            {joinDetails(getDepartment(departmentId)?.name, t("rosters.pattern.hint"))}
          </Text>
        }
        renderItem={(shiftType) => (
          <ShiftTypeCard
            shiftType={shiftType}
            onPress={() =>
              navigation.navigate("ShiftTypeForm", { departmentId, shiftTypeId: shiftType.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="repeat"
            title={t("rosters.pattern.emptyTitle")}
            message={t("rosters.pattern.emptyMessage")}
          />
        }
      />
      <Footer>
        <Button
          label={t("rosters.pattern.add")}
          icon="add"
          className="flex-1"
          onPress={() => navigation.navigate("ShiftTypeForm", { departmentId })}
        />
      </Footer>
    </Screen>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ShiftWeekRead } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { countFilledSlots } from "@/lib/shifts/week-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface CoverageCardProps {
  week: ShiftWeekRead;
  title: string;
  detail: string;
}

export function CoverageCard({ week, title, detail }: CoverageCardProps): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const { formatWeek } = useShiftFormatters();
  const { filledCount, headcount } = countFilledSlots(week.shifts);
  const fillLabel = t("shifts.filled", { filledCount, headcount });

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="autoFill" tone="lime" size={48} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="content-secondary">
            {joinDetails(getDepartment(week.departmentId)?.name, formatWeek(week.weekStart))}
          </Text>
        </View>
      </View>
      <ProgressBar ratio={filledCount / headcount} label={fillLabel} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label">{fillLabel}</Text>
        <Text variant="caption" color="content-secondary">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

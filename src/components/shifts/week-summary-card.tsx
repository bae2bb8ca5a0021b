import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WeekStatusChip } from "@/components/shifts/shift-chips";
import { Card, Divider } from "@/components/ui/card";
import { PersonRow } from "@/components/ui/person-row";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import type { ShiftWeek } from "@/lib/shifts/pending-shift-edits";
import { countFilledSlots } from "@/lib/shifts/week-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

/** Who submitted or approved the week in its current state. */
function LastStepRow({ week }: { week: ShiftWeek }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const isPublished = week.status === "published";
  const staffId = isPublished ? week.approverId : week.submittedBy;
  const stepAt = isPublished ? week.publishedAt : week.submittedAt;
  if (!stepAt || week.status === "draft") return null;

  return (
    <>
      <Divider />
      <PersonRow
        staffId={staffId}
        avatarSize={38}
        description={t(isPublished ? "shifts.review.publishedBy" : "shifts.review.submittedBy", {
          time: formatDateTime(stepAt, now),
        })}
      />
    </>
  );
}

export function WeekSummaryCard({ week }: { week: ShiftWeek }): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const { formatWeek } = useShiftFormatters();

  return (
    <Card isPadded={false}>
      <View className="gap-0.5 px-4 py-3">
        <View className="flex-row items-center gap-2">
          <Text role="heading" variant="heading" className="flex-1">
            {formatWeek(week.weekStart)}
          </Text>
          <WeekStatusChip status={week.status} />
        </View>
        <Text variant="caption" color="content-secondary">
          {joinDetails(
            getDepartment(week.departmentId)?.name,
            t("shifts.shiftCount", { count: week.shifts.length }),
            t("shifts.filled", countFilledSlots(week.shifts)),
          )}
        </Text>
      </View>
      <LastStepRow week={week} />
    </Card>
  );
}

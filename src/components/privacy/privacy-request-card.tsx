import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PrivacyRequestRead } from "@/api/generated/api.schemas";
import { DataFileDownload } from "@/components/privacy/data-file-download";
import { RedactionStatus } from "@/components/privacy/redaction-status";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { PRIVACY_STATUS_TONES } from "@/constants/privacy";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { getLocalDate } from "@/lib/dates/time-zone";
import { countDaysToDeadline } from "@/lib/privacy/privacy-request";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

const URGENT_DAY_COUNT = 7;

function StatusChip({ request }: { request: PrivacyRequestRead }): ReactElement {
  const { t } = useTranslation();
  const dayCount = countDaysToDeadline(request, useNow(), useDirectory().facility.timeZone);
  const { status } = request;
  const tone = PRIVACY_STATUS_TONES[status];

  if (status !== "pending") return <Chip label={t(`privacy.statuses.${status}`)} tone={tone} />;
  return (
    <Chip
      icon="clock"
      tone={dayCount <= URGENT_DAY_COUNT ? "danger" : tone}
      label={t(dayCount < 0 ? "privacy.daysOverdue" : "privacy.daysLeft", {
        count: Math.abs(dayCount),
      })}
    />
  );
}

interface PrivacyRequestCardProps {
  request: PrivacyRequestRead;
  /** An unpadded ListRow. */
  heading: ReactElement;
  /** Shown while the request is pending. */
  pendingAction: ReactNode;
}

export function PrivacyRequestCard({
  request,
  heading,
  pendingAction,
}: PrivacyRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const { formatDate } = useFormatters();
  const getStaffName = useStaffName();
  const { status, dueAt, completedAt, completedBy } = request;
  const isPending = status === "pending";

  return (
    <Card className="gap-3">
      <View className="-my-2">{heading}</View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusChip request={request} />
        <Text variant="caption" color="content-secondary">
          {joinDetails(
            isPending && t("privacy.deadline", { date: formatDate(getLocalDate(dueAt, timeZone)) }),
            completedAt && formatDate(getLocalDate(completedAt, timeZone)),
            completedBy && getStaffName(completedBy),
          )}
        </Text>
      </View>
      <RedactionStatus request={request} />
      {isPending ? pendingAction : <DataFileDownload request={request} />}
    </Card>
  );
}

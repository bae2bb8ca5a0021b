import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AuditEventRead } from "@/api/generated/api.schemas";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { AUDIT_ACTIONS } from "@/constants/audit";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { describeAuditDetails } from "@/lib/privacy/audit-details";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

export function AuditEventCard({ event }: { event: AuditEventRead }): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const formatters = useFormatters();
  const getStaffName = useStaffName();
  const now = useNow();
  const { icon, tone } = AUDIT_ACTIONS[event.action];
  const subject = joinDetails(
    event.subjectStaffId && getStaffName(event.subjectStaffId),
    getDepartment(event.departmentId)?.name,
  );
  const lines = [subject, ...describeAuditDetails(event.details, { t, formatters, getDepartment })];

  return (
    <Card accessible testID="audit-event" className="flex-row gap-3">
      <IconTile icon={icon} tone={tone} size={38} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{t(`privacy.audit.actions.${event.action}`)}</Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
        <View className="mt-1 flex-row flex-wrap justify-between gap-x-3">
          <Text variant="small" weight="regular" color="content-secondary">
            {t("privacy.audit.actor", { name: getStaffName(event.actorId) })}
          </Text>
          <Text variant="small" weight="regular" color="content-secondary">
            {formatters.formatDateTime(event.createdAt, now)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PARTICIPANT_AVATAR_SIZE, ParticipantRow } from "@/components/history/participant-row";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { isTicketOpen, type Ticket } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

function TechnicianRow({ ticket }: { ticket: Ticket }): ReactElement | null {
  const { t } = useTranslation();
  const title = useDirectory().getStaff(ticket.technicianId)?.title;
  if (ticket.technicianId) {
    return (
      <ParticipantRow
        staffId={ticket.technicianId}
        description={title || t("maintenance.technician")}
      />
    );
  }
  if (!isTicketOpen(ticket) || ticket.number === null) return null;
  return (
    <ListRow
      title={t("maintenance.noTechnician")}
      description={t("maintenance.awaitingTechnician")}
      isPadded={false}
      leading={<Avatar staffId={null} size={PARTICIPANT_AVATAR_SIZE} />}
    />
  );
}

/** Who works on the ticket, and the reporter or the plan that opened it. */
export function TicketPeople({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatDay } = useFormatters();
  const now = useNow();
  const { reporterId, reportedAt, planId, dueDate } = ticket;

  return (
    <View className="-my-2">
      <TechnicianRow ticket={ticket} />
      {reporterId !== null && (
        <ParticipantRow
          staffId={reporterId}
          description={t("maintenance.reportedAt", { time: formatDateTime(reportedAt, now) })}
        />
      )}
      {planId !== null && dueDate !== null && (
        <ListRow
          title={t(ticket.isCalibration ? "assets.calibration.title" : "maintenance.plannedJob")}
          description={t("maintenance.dueOn", { day: formatDay(dueDate, now) })}
          icon="repeat"
          tone="lime"
          isPadded={false}
          onPress={() => navigation.navigate("PlanDetail", { planId })}
        />
      )}
    </View>
  );
}

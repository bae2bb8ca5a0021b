import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { PersonRow } from "@/components/ui/person-row";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { isTicketOpen, type Ticket } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

const AVATAR_SIZE = 38;

function ParticipantRow({
  staffId,
  description,
}: {
  staffId: string;
  description: string;
}): ReactElement {
  const { t } = useTranslation();
  const { currentStaff, getStaff } = useDirectory();
  const openDirectChat = useOpenDirectChat();
  const name = useStaffName()(staffId);
  const canMessage = staffId !== currentStaff.id && !!getStaff(staffId)?.isActive;

  return (
    <PersonRow
      staffId={staffId}
      description={description}
      isPadded={false}
      avatarSize={AVATAR_SIZE}
      trailing={
        canMessage && (
          <IconButton
            icon="chat"
            label={t("maintenance.sendMessage", { name })}
            onPress={() => openDirectChat.runAction(staffId)}
          />
        )
      }
    />
  );
}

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
      leading={<Avatar staffId={null} size={AVATAR_SIZE} />}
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

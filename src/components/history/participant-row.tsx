import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { PersonRow } from "@/components/ui/person-row";
import { useOpenDirectChat } from "@/hooks/chat/use-open-direct-chat";
import { useStaffName } from "@/hooks/use-staff-name";
import { useDirectory } from "@/providers/directory-provider";

export const PARTICIPANT_AVATAR_SIZE = 38;

interface ParticipantRowProps {
  staffId: string;
  description: string;
}

/** A person on a task or a ticket, with a button that opens a chat with them. */
export function ParticipantRow({ staffId, description }: ParticipantRowProps): ReactElement {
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
      avatarSize={PARTICIPANT_AVATAR_SIZE}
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
